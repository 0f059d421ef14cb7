appId: app.respite
name: 'acceptance check 3: a new account has an empty calendar'
---
- runFlow: steps/sign-in.yaml
- tapOn: Profile.*
- assertVisible: 'Current streak: 0 days.*'
- scrollUntilVisible:
    element: Your calendar fills as you practise.
