appId: app.respite
---
- clearKeychain
- launchApp:
    clearState: true
