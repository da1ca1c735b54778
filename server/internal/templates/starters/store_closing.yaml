description: >-
  Cashing up, food safety, cleaning and locking up. Schedule it daily, shared by everyone at the
  site.
content:
  name: Store closing
  category: sop
  sections:
    - title: Clear the store
      steps:
        - prompt: No customers remain on the shop floor, in toilets or in the stockroom
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Lock the entrance first, then walk from the back of the building to the front. Knock
                on and open every door. Do not start cashing up until the store is empty.
        - prompt: Outside displays, signs and trolleys are brought in or secured
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
    - title: Cash
      steps:
        - prompt: Difference between the counted cash and the till report
          id: &cash 00000000-0000-0000-0000-000000000001
          type: number
          required: true
          weight: 3
          min: -5
          max: 5
          training:
            - kind: text
              body: >-
                Count with a second person, away from windows. Enter the counted total minus the
                total on the till report: a negative number if cash is short. Never make up a
                shortage with your own money.
        - prompt: Who recounted the cash, and which till is out?
          type: text
          required: true
          weight: 0
          condition: { stepId: *cash, outcome: fail }
        - prompt: Takings are in the safe and the safe is locked
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
        - prompt: Till drawers are empty and left open
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
    - title: Stock and cleaning
      steps:
        - prompt: Food with today's use-by date is off sale and recorded as waste
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
        - prompt: Chiller and freezer doors are shut and night blinds are down
          type: passfail
          required: true
          weight: 3
          training:
            - kind: text
              body: >-
                Push each door to check that it has sealed. Move any stock that stops a blind from
                closing or covers an air vent. Never switch a unit off at the wall.
        - prompt: Counters, food equipment and floors are cleaned
          type: passfail
          required: true
          weight: 2
        - prompt: Rubbish is in locked bins away from the building
          type: passfail
          required: true
          weight: 2
          training:
            - kind: text
              body: >-
                Cardboard and rubbish left against a wall attract pests and are easy to set alight.
                Flatten boxes, close the lids and keep bins clear of fire exits.
    - title: Lock up
      steps:
        - prompt: Ovens, hot cabinets and heaters are switched off
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
        - prompt: Internal fire doors are closed
          type: passfail
          required: true
          weight: 3
        - prompt: Windows, the delivery door and shutters are locked
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
        - prompt: CCTV is recording and the alarm is ready to set
          type: passfail
          required: true
          weight: 2
          training:
            - kind: text
              body: >-
                Submit this checklist before you set the alarm. Leave together, and look outside
                before you open the door. If someone is waiting nearby and you feel unsafe, stay
                inside and call for help.
        - prompt: Handover notes for the opening team
          type: text
          required: false
          weight: 0
