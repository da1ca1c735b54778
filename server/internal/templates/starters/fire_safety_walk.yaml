description: >-
  Escape routes, the alarm test, extinguishers and sources of fire. Schedule it weekly. It supports
  your fire risk assessment and does not replace it.
content:
  name: Fire safety walk
  category: safety
  passMarkTenths: 900
  sections:
    - title: Escape routes
      steps:
        - prompt: Every fire exit opens easily without a key
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Open each exit fully from the inside and step out. A locked, chained or jammed exit
                must be put right before you carry on with the walk.
        - prompt: Escape routes are clear, inside and out
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Follow each route to the assembly point. Nothing may be stored on it, even for a
                short time. Look for roll cages, deliveries, bins and parked vehicles.
        - prompt: Fire doors close fully and none is wedged open
          type: passfail
          required: true
          weight: 4
          training:
            - kind: text
              body: >-
                Open each door halfway and let go. It should close into its frame by itself. Check
                that the seals round the edge are in place and any glass is unbroken.
        - prompt: Exit signs and fire action notices are easy to see
          type: passfail
          required: true
          weight: 2
        - prompt: Emergency lights are undamaged and their charging indicators are lit
          type: passfail
          required: true
          weight: 3
    - title: Alarm
      steps:
        - prompt: The alarm panel shows power and no faults
          type: passfail
          required: true
          weight: 4
          failureSeverity: high
        - prompt: Which call point did you test?
          type: text
          required: true
          weight: 0
          training:
            - kind: text
              body: >-
                Test a different call point each week, so that all are tested in turn. Warn everyone
                on site, and tell the monitoring centre before and after the test.
        - prompt: Could the alarm be heard in every area?
          id: &alarm 00000000-0000-0000-0000-000000000001
          type: yesno
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
        - prompt: How will people be warned until the alarm is repaired?
          type: text
          required: true
          weight: 0
          condition: { stepId: *alarm, outcome: fail }
        - prompt: Detectors and call points are uncovered and undamaged
          type: passfail
          required: true
          weight: 3
    - title: Equipment
      steps:
        - prompt: Extinguishers are in place, sealed and within their service date
          type: passfail
          required: true
          weight: 3
          training:
            - kind: text
              body: >-
                Each one should be on its bracket or stand with nothing in front of it. Check that
                the pin and tamper seal are intact, any gauge is in the green, and the label shows a
                service in the last 12 months.
        - prompt: Smallest gap between stock and a sprinkler head
          type: number
          required: true
          weight: 2
          min: 50
          unit: cm
          allowNa: true
          training:
            - kind: text
              body: >-
                Measure down from the sprinkler head to the highest stock. Your system's designer or
                insurer may require a larger gap. Choose N.A. if the site has no sprinklers.
    - title: Sources of fire
      steps:
        - prompt: Any overloaded sockets or damaged cables?
          type: yesno
          required: true
          weight: 3
          expectedAnswer: "no"
        - prompt: Nothing that can burn is stored by heaters, boilers or electrical panels
          type: passfail
          required: true
          weight: 3
        - prompt: Waste and cardboard are kept away from the building
          type: passfail
          required: true
          weight: 2
        - prompt: Is a trained fire marshal on every shift this week?
          type: yesno
          required: true
          weight: 2
