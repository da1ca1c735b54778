description: >-
  Temperature readings with corrective action when one is out of range. Rename the steps after your
  own units, and schedule it two or three times a day with a time window.
content:
  name: Fridge and freezer log
  category: sop
  sections:
    - title: Fridges
      steps:
        - prompt: Dairy fridge temperature
          id: &dairy 00000000-0000-0000-0000-000000000001
          type: number
          required: true
          weight: 3
          min: 0
          max: 5
          unit: °C
          training:
            - kind: text
              body: >-
                Put a clean probe between two packs in the warmest part of the unit, usually the
                front of the top shelf, and wait for the reading to settle. Do not rely on the
                display alone. If the unit is defrosting, come back in 30 minutes.
            - kind: text
              body: >-
                Fridges should run at 5 °C or below. If a reading is higher, probe the food itself.
                Food at 8 °C or below can be moved to a working fridge. If it is above 8 °C, take it
                off sale and ask your manager; throw it away if you cannot tell how long it has been
                warm.
        - prompt: What did you do with the dairy stock?
          type: choice
          required: true
          weight: 0
          condition: { stepId: *dairy, outcome: fail }
          options:
            - { label: "Food still in range, left in place", outcome: pass }
            - { label: Moved to another unit, outcome: pass }
            - { label: Taken off sale, outcome: pass }
            - { label: Thrown away, outcome: pass }
        - prompt: Meat and fish fridge temperature
          id: &meat 00000000-0000-0000-0000-000000000002
          type: number
          required: true
          weight: 4
          min: 0
          max: 4
          unit: °C
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Raw meat, poultry and fish spoil fastest, so this unit has a lower limit. If a label
                gives a lower storage temperature, follow the label.
        - prompt: What did you do with the meat and fish?
          type: choice
          required: true
          weight: 0
          condition: { stepId: *meat, outcome: fail }
          options:
            - { label: "Food still in range, left in place", outcome: pass }
            - { label: Moved to another unit, outcome: pass }
            - { label: Taken off sale, outcome: pass }
            - { label: Thrown away, outcome: pass }
        - prompt: Walk-in cold room temperature
          id: &coldRoom 00000000-0000-0000-0000-000000000005
          type: number
          required: true
          weight: 3
          min: 0
          max: 5
          unit: °C
          allowNa: true
        - prompt: What did you do with the cold room stock?
          type: choice
          required: true
          weight: 0
          condition: { stepId: *coldRoom, outcome: fail }
          options:
            - { label: "Food still in range, left in place", outcome: pass }
            - { label: Moved to another unit, outcome: pass }
            - { label: Taken off sale, outcome: pass }
            - { label: Thrown away, outcome: pass }
    - title: Freezers
      steps:
        - prompt: Display freezer temperature
          id: &display 00000000-0000-0000-0000-000000000003
          type: number
          required: true
          weight: 3
          max: -18
          unit: °C
          training:
            - kind: text
              body: >-
                Freezers should run at −18 °C or colder, so −20 passes and −15 fails. Remember the
                minus sign. Soft packs, or loose frost inside a pack, show that food has started to
                thaw. Never refreeze it.
        - prompt: Has any food in the display freezer started to thaw?
          type: yesno
          required: true
          weight: 5
          expectedAnswer: "no"
          critical: true
          failureSeverity: high
          condition: { stepId: *display, outcome: fail }
        - prompt: Stockroom freezer temperature
          id: &stockroom 00000000-0000-0000-0000-000000000004
          type: number
          required: true
          weight: 3
          max: -18
          unit: °C
          allowNa: true
        - prompt: Has any food in the stockroom freezer started to thaw?
          type: yesno
          required: true
          weight: 5
          expectedAnswer: "no"
          critical: true
          failureSeverity: high
          condition: { stepId: *stockroom, outcome: fail }
    - title: Condition
      steps:
        - prompt: Door seals are clean and intact
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
          training:
            - kind: text
              body: >-
                Run a finger round each seal and look for splits, gaps and mould. A sheet of paper
                shut in the door should be hard to pull out.
        - prompt: Stock is below the load line and air vents are clear
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
