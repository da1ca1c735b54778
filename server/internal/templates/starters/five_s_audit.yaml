description: >-
  Scores one work area on sort, set in order, shine, standardise and sustain, with a pass mark of
  80. Run it weekly or monthly in each area.
content:
  name: 5S audit
  category: audit
  passMarkTenths: 800
  sections:
    - title: Area
      steps:
        - prompt: Which area are you auditing?
          type: text
          required: true
          weight: 0
        - prompt: Photograph the whole area
          type: photo
          required: true
          weight: 0
          training:
            - kind: text
              body: Stand in the same spot at every audit, so that the photos can be compared.
    - title: Sort
      steps:
        - prompt: How many items in the area are not needed for its work?
          type: number
          required: true
          weight: 3
          min: 0
          max: 2
          unit: items
          training:
            - kind: text
              body: >-
                Look in drawers, on top of cabinets and under benches. Count anything broken, out of
                date or unused for a month. Put a dated red tag on each item and move it to the
                holding area.
        - prompt: Red-tagged items are dealt with within 30 days
          type: passfail
          required: true
          weight: 2
          failureSeverity: low
        - prompt: Notices and paperwork on display are current
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
    - title: Set in order
      steps:
        - prompt: Tools and materials have labelled locations and are in them
          type: passfail
          required: true
          weight: 3
        - prompt: Time taken to find an item that you name
          type: number
          required: true
          weight: 2
          min: 0
          max: 30
          unit: seconds
          failureSeverity: low
          training:
            - kind: text
              body: >-
                Name a tool or document that is used every day, and time someone as they fetch it.
                Things used most often should be closest to hand.
        - prompt: Walkways are marked and nothing crosses the lines
          type: passfail
          required: true
          weight: 3
        - prompt: Exits, extinguishers and emergency stops are easy to reach
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
    - title: Shine
      steps:
        - prompt: How clean are floors, benches and machines?
          type: choice
          required: true
          weight: 3
          options:
            - { label: Clean throughout, outcome: pass }
            - { label: Only dirt from today's work, outcome: pass }
            - { label: Dirt has built up in places, outcome: fail }
            - { label: Dirty throughout, outcome: fail }
        - prompt: Any leaks, loose parts or damaged guards?
          type: yesno
          required: true
          weight: 3
          expectedAnswer: "no"
          training:
            - kind: text
              body: >-
                Cleaning is also inspection. Trace oil, dust or swarf back to where it comes from
                and report the cause, not just the mess.
        - prompt: Cleaning equipment is complete and stored in the area
          type: passfail
          required: true
          weight: 1
          failureSeverity: low
    - title: Standardise
      steps:
        - prompt: A photo of how the area should look is on display
          type: passfail
          required: true
          weight: 2
          failureSeverity: low
        - prompt: Minimum and maximum stock levels are marked and followed
          type: passfail
          required: true
          weight: 2
          failureSeverity: low
        - prompt: Daily 5S tasks have named owners and are signed off
          type: passfail
          required: true
          weight: 2
    - title: Sustain
      steps:
        - prompt: Can a team member explain their 5S tasks?
          type: yesno
          required: true
          weight: 2
        - prompt: Are all actions from the last audit complete?
          type: yesno
          required: true
          weight: 3
          allowNa: true
          training:
            - kind: text
              body: >-
                Check each action in the area itself, not only on the list. Choose N.A. for an
                area's first audit.
        - prompt: One improvement that the team will make before the next audit
          type: text
          required: false
          weight: 0
        - prompt: Auditor's signature
          type: signature
          required: true
          weight: 0
