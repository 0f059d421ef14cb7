appId: app.respite
---
- runFlow: start.yaml
- openLink: respite://invite/${CODE}
# iOS asks before it hands a link to an app.
- runFlow:
    when:
      visible: Open in .*Respite.*
    commands:
      - tapOn: Open
- tapOn: Work e-mail
- inputText: ${EMAIL}
- hideKeyboard
- tapOn: Continue
