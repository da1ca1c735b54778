description: >-
  A general inspection for slips, storage, equipment, chemicals and first aid, with a pass mark of
  85. Schedule it monthly.
content:
  name: Workplace hazard inspection
  category: safety
  passMarkTenths: 850
  sections:
    - title: Slips, trips and falls
      steps:
        - prompt: Floors and stairs are dry, even and free of obstructions
          type: passfail
          required: true
          weight: 4
          training:
            - kind: text
              body: >-
                Walk the routes that staff and visitors use, including the yard. Look for curled
                mats, trailing cables, loose tiles and leaks. Put right what you safely can, and
                still record it.
        - prompt: Work areas, stairs and outside routes are well lit
          type: passfail
          required: true
          weight: 2
        - prompt: Ladders and step stools are sound, with all feet in place
          type: passfail
          required: true
          weight: 3
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Check for bent sides, worn feet, loose steps and locks that do not engage. Label a
                damaged ladder and take it out of use straight away.
    - title: Storage and handling
      steps:
        - prompt: Racking is undamaged and loaded within its limit
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Look for bent uprights, missing beam clips and loose floor fixings, and compare
                loads with the load notice. Cordon off a damaged bay and have it unloaded.
        - prompt: Heavy items are stored between knee and shoulder height
          type: passfail
          required: true
          weight: 3
        - prompt: Trolleys, roll cages and pallet trucks are in good repair
          type: passfail
          required: true
          weight: 2
        - prompt: People on foot are kept apart from moving vehicles
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
    - title: Equipment and chemicals
      steps:
        - prompt: Machine guards and emergency stops are in place and working
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Ask a trained operator to show you. If a guard is missing or an interlock has been
                bypassed, isolate the machine and label it before you move on.
        - prompt: Any damaged plugs, sockets or cables?
          type: yesno
          required: true
          weight: 4
          expectedAnswer: "no"
          failureSeverity: high
        - prompt: Chemicals are labelled and locked away, with safety data sheets to hand
          type: passfail
          required: true
          weight: 3
          training:
            - kind: text
              body: >-
                Every container needs its own label, including spray bottles. Chemicals must never
                be kept in food or drink containers.
        - prompt: Protective equipment is available, in good condition and worn
          type: passfail
          required: true
          weight: 3
    - title: Welfare and first aid
      steps:
        - prompt: First aid kits are stocked and in date
          type: passfail
          required: true
          weight: 3
        - prompt: Toilets and rest areas are clean, with hot water and drinking water
          type: passfail
          required: true
          weight: 2
        - prompt: Temperature of the main indoor work area
          type: number
          required: true
          weight: 1
          min: 16
          max: 30
          unit: °C
          allowNa: true
          failureSeverity: low
          training:
            - kind: text
              body: >-
                Measure at working height, away from doors and heaters. Indoor workplaces should
                normally be at least 16 °C. Above 30 °C, review ventilation, breaks and drinking
                water. Choose N.A. for a cold store.
        - prompt: Has every accident and near miss since the last inspection been followed up?
          type: yesno
          required: true
          weight: 2
          allowNa: true
    - title: Other hazards
      steps:
        - prompt: Did you or the staff you spoke to notice any other hazard?
          id: &other 00000000-0000-0000-0000-000000000001
          type: yesno
          required: true
          weight: 0
          expectedAnswer: "no"
          training:
            - kind: text
              body: >-
                Ask at least two people which part of their job worries them most. They often know
                of hazards that an inspection does not show.
        - prompt: Who could be harmed, and what has been done for now?
          type: text
          required: true
          weight: 0
          condition: { stepId: *other, outcome: fail }
        - prompt: Inspector's signature
          type: signature
          required: true
          weight: 0
