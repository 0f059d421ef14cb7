appId: app.respite
name: 'acceptance check 9: Join opens ten minutes before the start'
---
- runFlow: steps/sign-in.yaml
- tapOn: Support.*
- tapOn: .*Next appointment.*
- assertVisible:
    text: Join
    enabled: false
- extendedWaitUntil:
    visible:
      text: Join
      enabled: true
    timeout: 660000
- tapOn: Join
- tapOn: Join call
- assertVisible: Hang up
- extendedWaitUntil:
    notVisible: Waiting for .*
    timeout: 120000
