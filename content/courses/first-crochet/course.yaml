order: 1
title: First crochet stitches
description: From a ball of yarn to a cotton cloth of your own. You need never have held a hook.
craft: crochet
project: first-cloth
colours: {A: '#4fa9b0', B: '#f6ecda'}
lessons:
  - crochet-hook-and-yarn
  - crochet-chain
  - crochet-first-row
  - crochet-turning
  - crochet-straight-edges
  - crochet-finishing
  - crochet-new-colour
  - crochet-reading
  - crochet-cloth
