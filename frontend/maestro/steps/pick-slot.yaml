appId: app.respite
---
- openLink: respite://book
- tapOn:
    text: '.*Next free.*'
    index: 0
- tapOn:
    text: '.*\d{1,2}:\d\d.*'
    below: Night|Morning|Afternoon|Evening
