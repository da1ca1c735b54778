description: >-
  A walk-round and function test for the operator at the start of each shift. Any failed critical
  step fails the check.
content:
  name: Forklift pre-use check
  category: safety
  sections:
    - title: Truck
      steps:
        - prompt: Truck number
          type: text
          required: true
          weight: 0
        - prompt: Hour meter reading
          type: number
          required: true
          weight: 0
          unit: hours
        - prompt: Are you trained and authorised to drive this type of truck?
          type: yesno
          required: true
          weight: 5
          critical: true
          failureSeverity: high
        - prompt: The capacity plate is readable and the thorough examination is in date
          type: passfail
          required: true
          weight: 3
          critical: true
          failureSeverity: high
    - title: Walk-round, with the truck switched off
      steps:
        - prompt: Forks are straight, free of cracks and locked in position
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Park on level ground with the forks lowered, the parking brake on and the key out.
                Look closely at the heel of each fork, where cracks start. The tips should be level
                with each other and both locking pins engaged.
        - prompt: The mast and lift chains are undamaged and evenly tensioned
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Look for rusted, stiff or twisted links and loose anchor pins. Never put your hands
                through the mast or stand under raised forks.
        - prompt: Any leak from hoses, rams or under the truck?
          type: yesno
          required: true
          weight: 4
          expectedAnswer: "no"
          critical: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Look, but never feel for a leak: hydraulic oil under pressure can pierce the skin.
        - prompt: Tyres and wheels are sound, with every wheel nut in place
          type: passfail
          required: true
          weight: 3
        - prompt: The overhead guard and load backrest are secure
          type: passfail
          required: true
          weight: 4
          critical: true
          failureSeverity: high
        - prompt: The battery is secure, with undamaged cables and connectors
          type: passfail
          required: true
          weight: 3
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Choose N.A. for a diesel or gas truck. Switch the charger off before unplugging it,
                and keep sparks and flames away from the charging area.
        - prompt: Battery charge or fuel level
          type: number
          required: true
          weight: 1
          min: 20
          max: 100
          unit: "%"
          allowNa: true
          failureSeverity: low
          training:
            - kind: text
              body: >-
                Recharge or refuel before you start if the gauge is below 20%. Choose N.A. if the
                truck has no gauge.
        - prompt: Oil and coolant levels are correct, and any gas cylinder is secure
          type: passfail
          required: true
          weight: 3
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Choose N.A. for an electric truck. Check coolant only when the engine is cold. If
                you smell gas, close the cylinder valve and do not start the truck.
    - title: Function test
      steps:
        - prompt: The seat belt latches and retracts
          type: passfail
          required: true
          weight: 4
          critical: true
          failureSeverity: high
        - prompt: The foot brake and parking brake both hold
          type: passfail
          required: true
          weight: 5
          critical: true
          failureSeverity: critical
          training:
            - kind: text
              body: >-
                Test in a clear area at walking pace, forwards and in reverse. The truck should stop
                in a straight line and the pedal should feel firm.
        - prompt: Steering is smooth, with no excess play
          type: passfail
          required: true
          weight: 4
          critical: true
          failureSeverity: high
        - prompt: Lift, tilt and side shift work smoothly through their full range
          type: passfail
          required: true
          weight: 4
          critical: true
          failureSeverity: high
        - prompt: The horn, lights and reversing alarm work
          type: passfail
          required: true
          weight: 3
    - title: Decision
      steps:
        - prompt: Is the truck safe to use?
          id: &safe 00000000-0000-0000-0000-000000000001
          type: yesno
          required: true
          weight: 0
          critical: true
          failureSeverity: high
          training:
            - kind: text
              body: >-
                Answer No if any critical step failed. Do not attempt a repair unless you are
                authorised to.
        - prompt: Have you removed the key, tagged the truck and told your supervisor?
          type: yesno
          required: true
          weight: 0
          failureSeverity: high
          condition: { stepId: *safe, outcome: fail }
        - prompt: Operator's signature
          type: signature
          required: true
          weight: 0
