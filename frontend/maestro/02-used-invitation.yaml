appId: app.respite
name: 'acceptance check 2: a used invitation is refused'
---
- runFlow: steps/enter-invitation.yaml
- assertVisible: This invitation is not valid. Ask your company admin for a new one.
- assertNotVisible: First name
