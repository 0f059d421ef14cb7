appId: app.respite
name: 'acceptance check 8: the second to confirm a slot is told so'
---
- runFlow: steps/sign-in.yaml
- runFlow: steps/pick-slot.yaml
- assertVisible: Book this time\?
- runScript: steps/book-first-slot.js
- tapOn: Confirm booking
- assertVisible: Slot just taken
