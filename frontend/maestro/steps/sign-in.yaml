appId: app.respite
---
- runFlow: start.yaml
- tapOn: I already have an account
- tapOn: Work e-mail
- inputText: ${EMAIL}
- pressKey: Enter
- inputText: ${PASSWORD}
- pressKey: Enter
- assertVisible: Explore.*
