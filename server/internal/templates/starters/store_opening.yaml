description: >-
  Security, safety, cash and shop floor checks before the doors open. Schedule it daily, shared by
  everyone at the site.
content:
  name: Store opening
  category: sop
  sections:
    - title: Arrival and security
      steps:
        - prompt: Any sign of a break-in or damage outside?
          id: &breakIn 00000000-0000-0000-0000-000000000001
          type: yesno
          required: true
          weight: 3
          expectedAnswer: "no"
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Walk round the outside before you unlock. Look at doors, shutters, windows and the
                delivery entrance. If anything has been forced, do not go in and do not touch it.
                Move somewhere safe, call the police, then call your manager.
        - prompt: Who did you call, and what is the incident reference?
          type: text
          required: true
          weight: 0
          condition: { stepId: *breakIn, outcome: fail }
        - prompt: The intruder alarm was set and shows no faults
          type: passfail
          required: true
          weight: 2
          failureSeverity: high
        - prompt: The safe is locked and all keys are accounted for
          type: passfail
          required: true
          weight: 3
          failureSeverity: high
    - title: Safety
      steps:
        - prompt: Fire exits are unlocked and clear on both sides
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Open every fire exit fully from the inside. It must open without a key or code.
                Remove any night bolts or chains, then look outside for bins, cages or parked
                vehicles. Do not open the store while an exit is blocked.
        - prompt: The fire alarm panel shows no faults
          type: passfail
          required: true
          weight: 3
          failureSeverity: high
        - prompt: Floors are clean, dry and free of trip hazards
          type: passfail
          required: true
          weight: 2
          training:
            - kind: text
              body: >-
                Check the entrance mat, the produce area and the floor under chillers. Put out a
                warning sign before you clean a spill, and dry the floor before you take the sign
                away.
        - prompt: All shop floor and stockroom lights work
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
    - title: Stock
      steps:
        - prompt: Chillers and freezers are running with no alarms
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
        - prompt: Nothing on sale is past its use-by date
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
          training:
            - kind: text
              body: >-
                A use-by date is about safety: food can be sold up to the end of that day and never
                after it. A best-before date is about quality. Check short-life lines first
                (sandwiches, meat, fish, dairy and salads) and look at the back of each shelf.
                Record anything you remove as waste.
        - prompt: Shelves are filled and faced up
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
        - prompt: Promotions and shelf prices match the till
          type: passfail
          required: true
          weight: 2
          training:
            - kind: text
              body: >-
                Scan three promoted items, starting with any offer that began or ended today. Take
                down expired offers before opening.
    - title: Tills and team
      steps:
        - prompt: Difference between the counted float and the expected float
          type: number
          required: true
          weight: 2
          min: -1
          max: 1
          training:
            - kind: text
              body: >-
                Count each float out of sight of the doors. Enter the counted total minus the
                expected total: 0 if they match, a negative number if cash is short. If the
                difference is more than 1.00, ask a colleague to recount.
        - prompt: Tills, scanners and card readers are working
          type: passfail
          required: true
          weight: 2
        - prompt: Are there enough staff to open safely?
          type: yesno
          required: true
          weight: 2
        - prompt: Notes for the day team
          type: text
          required: false
          weight: 0
