appId: app.respite
---
- tapOn: Explore.*
- tapOn: Search the library
- inputText: Ease your back
- hideKeyboard
- tapOn:
    text: .*Ease your back.*10 min.*
    index: 0
