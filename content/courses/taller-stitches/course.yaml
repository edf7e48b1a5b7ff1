order: 4
title: Taller stitches
description: Three quick, tall stitches, then spaces, shells and corners, ending in a granny-square lavender pillow.
craft: crochet
premium: true
project: first-granny
colours: {A: '#e2a93b', B: '#d97b8f'}
lessons:
  - tall-half-double
  - tall-double
  - tall-treble
  - tall-spaces
  - tall-shells
  - tall-joined-rounds
  - tall-corners
  - tall-granny
  - tall-pillow
