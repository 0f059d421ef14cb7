appId: app.respite
name: 'acceptance check 6: a refused microphone is explained'
---
- runFlow: steps/sign-in.yaml
- launchApp:
    permissions:
      microphone: deny
- openLink: respite://chat
- longPressOn: Record a voice message
- tapOn:
    text: Don.t allow
    optional: true
- assertVisible: .*isn't allowed to use your microphone.*
- assertVisible: Open settings
- assertNotVisible: Play voice message.*
