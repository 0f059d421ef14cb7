appId: app.respite
name: 'acceptance check 11: 250,000 steps are stored as 100,000'
---
- launchApp
- runFlow: steps/open-challenge.yaml
- assertVisible: 'Today: 100,000 steps'
