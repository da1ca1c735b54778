description: >-
  A scored audit of personal hygiene, temperatures, allergens, cleaning, pests and records, with a
  pass mark of 85. Run it monthly or unannounced.
content:
  name: Food hygiene audit
  category: audit
  passMarkTenths: 850
  sections:
    - title: Personal hygiene
      steps:
        - prompt: Hand basins have hot water, soap and paper towels
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Run the hot tap at every basin. A hand basin must be easy to reach and used only for
                washing hands, never for food or equipment.
        - prompt: Staff wash their hands properly between tasks
          type: passfail
          required: true
          weight: 4
          training:
            - kind: text
              body: >-
                Watch rather than ask. Expect at least 20 seconds with soap on entering the food
                area, and after touching raw food, waste, cash or a phone. Gloves do not replace
                washing.
        - prompt: Staff wear clean protective clothing, with hair tied back and cuts covered
          type: passfail
          required: true
          weight: 2
        - prompt: Can a member of staff explain the 48-hour sickness rule?
          type: yesno
          required: true
          weight: 3
          training:
            - kind: text
              body: >-
                Anyone who has had diarrhoea or vomiting must tell their manager, and stay away from
                food work until 48 hours after the symptoms have stopped.
    - title: Temperature control
      steps:
        - prompt: Temperature of the warmest chilled food
          type: number
          required: true
          weight: 5
          max: 8
          unit: °C
          critical: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Probe between packs in at least three units and enter the highest reading. Clean and
                disinfect the probe before and after each use. Units should be set to 5 °C or below
                so that food stays under the 8 °C limit. Change the limit if your local rules are
                stricter.
        - prompt: Temperature of the warmest freezer
          type: number
          required: true
          weight: 3
          max: -18
          unit: °C
        - prompt: Core temperature of the coolest hot-held food
          type: number
          required: true
          weight: 4
          min: 63
          unit: °C
          allowNa: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Probe the centre of the thickest part. Choose N.A. if the site holds no hot food.
        - prompt: Probe thermometer reading in iced water
          type: number
          required: true
          weight: 2
          min: -1
          max: 1
          unit: °C
          training:
            - kind: text
              body: >-
                Fill a cup with crushed ice and a little cold water. Stir, and hold the tip in the
                middle without touching the cup. Replace or recalibrate a probe that is more than 1
                °C out.
    - title: Storage and allergens
      steps:
        - prompt: Raw food is stored below and apart from ready-to-eat food
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
        - prompt: Opened and prepared food is covered and date-labelled
          type: passfail
          required: true
          weight: 3
        - prompt: Is any food past its use-by date?
          type: yesno
          required: true
          weight: 5
          expectedAnswer: "no"
          failureSeverity: high
        - prompt: Allergen information matches the ingredients in use
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Pick three items that are made or packed on site. Compare the label or allergen
                chart with the packaging of each ingredient, including any substitute delivered this
                week. Take an item off sale at once if they differ.
    - title: Cleaning and pests
      steps:
        - prompt: How clean are food contact surfaces and equipment?
          type: choice
          required: true
          weight: 4
          options:
            - { label: Clean, outcome: pass }
            - { label: Light soiling from today's work, outcome: pass }
            - { label: Old food debris or grease, outcome: fail }
            - { label: Mould or heavy build-up, outcome: fail }
        - prompt: Sanitiser is correctly diluted and left on for its contact time
          type: passfail
          required: true
          weight: 3
          training:
            - kind: text
              body: >-
                Ask someone to clean a surface. They should remove dirt first, then apply sanitiser
                and leave it for the time on the label.
        - prompt: Walls, floors and ceilings are clean and in good repair
          type: passfail
          required: true
          weight: 2
          failureSeverity: low
        - prompt: Any sign of pests?
          id: &pests 00000000-0000-0000-0000-000000000001
          type: yesno
          required: true
          weight: 5
          expectedAnswer: "no"
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Use a torch under shelving, behind equipment and along the foot of walls. Look for
                droppings, gnawed packs, greasy marks, webbing and live or dead insects.
    - title: Pest follow-up
      condition: { stepId: *pests, outcome: fail }
      steps:
        - prompt: Photograph the signs of pests
          type: photo
          required: true
          weight: 0
        - prompt: Has affected food been thrown away and the pest contractor called?
          type: yesno
          required: true
          weight: 3
          failureSeverity: high
    - title: Records and sign-off
      steps:
        - prompt: Temperature and cleaning records are complete for the last four weeks
          type: passfail
          required: true
          weight: 3
        - prompt: Every food handler has an up-to-date training record
          type: passfail
          required: true
          weight: 2
        - prompt: Actions agreed with the manager on duty
          type: text
          required: false
          weight: 0
        - prompt: Auditor's signature
          type: signature
          required: true
          weight: 0
