appId: app.respite
name: 'acceptance check 10: a walk raises the leaderboard'
---
# Not signed in afresh, which would clear the health permission.
- launchApp
- runFlow: steps/open-challenge.yaml
- assertVisible: 'Today: ${STEPS_TODAY} steps'
- scrollUntilVisible:
    element: .*Your team.*
- assertNotVisible: '.*Your team, ${SCORE_BEFORE} steps'
