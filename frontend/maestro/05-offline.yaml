appId: app.respite
name: 'acceptance check 5: a class finished offline syncs once (Android)'
---
- runFlow: steps/sign-in.yaml
- runFlow: steps/open-class.yaml
- tapOn: Download.*
- extendedWaitUntil:
    visible: Downloaded.*
    timeout: 120000
- setAirplaneMode: enabled
- tapOn: Play.*
- extendedWaitUntil:
    visible: Nicely done
    timeout: 660000
- setAirplaneMode: disabled
- tapOn: Done
- openLink: respite://profile
- extendedWaitUntil:
    notVisible: You're offline.*
    timeout: 60000
# Signed in afresh, the phone shows only what the server has: this class and the one before.
- runFlow: steps/sign-in.yaml
- tapOn: Profile.*
- scrollUntilVisible:
    element: Today, .*, practised
- tapOn: Today, .*, practised
- assertVisible:
    text: .*Ease your back.*
    index: 1
- assertNotVisible:
    text: .*Ease your back.*
    index: 2
