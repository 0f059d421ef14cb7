appId: app.respite
name: 'acceptance check 1: an invitation leads to onboarding'
---
- runFlow: steps/enter-invitation.yaml
- tapOn: First name
- inputText: Ana
- pressKey: Enter
- tapOn: Password
- inputText: ${PASSWORD}
- pressKey: Enter
- scrollUntilVisible:
    element: Agree and create account
- tapOn: Agree and create account
- assertVisible: What brings you here, Ana\?
- tapOn: Ease stress
- tapOn: Continue
- tapOn: Skip for now
- tapOn: Skip for now
- assertVisible: Explore.*
