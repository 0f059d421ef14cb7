appId: app.respite
name: 'acceptance check 7: a second booking is refused'
---
- runFlow: steps/sign-in.yaml
- runFlow: steps/pick-slot.yaml
- tapOn: Confirm booking
- assertVisible: Booked
- runFlow: steps/pick-slot.yaml
- tapOn: Confirm booking
- assertVisible: You already have an appointment
- tapOn: Keep my current time
