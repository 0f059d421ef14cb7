appId: app.respite
---
- tapOn: Team.*
- tapOn: Four weeks of walking.*
