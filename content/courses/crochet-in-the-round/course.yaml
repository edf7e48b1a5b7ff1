order: 3
title: Crochet in the round
description: Circles, cups and balls from the one stitch that you know, ending in a little whale.
craft: crochet
premium: true
project: first-whale
colours: {A: '#5b9fd6', B: '#fbf8f2'}
lessons:
  - round-magic-ring
  - round-increasing
  - round-flat-circle
  - round-sides
  - round-decreasing
  - round-closing
  - round-face
  - round-sewing
  - round-whale
