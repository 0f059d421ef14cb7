appId: app.respite
name: 'acceptance check 4: nine minutes of ten start a streak'
---
- runFlow: steps/sign-in.yaml
- runFlow: steps/open-class.yaml
- tapOn: Play
- extendedWaitUntil:
    visible: '9:0[2-9].*'
    timeout: 600000
- tapOn: Minimise player
- tapOn: Close player
- openLink: respite://profile
- assertVisible: 'Current streak: 1 day.*'
- scrollUntilVisible:
    element: Today, .*, practised
