order: 5
title: Knit shaping
description: Decrease, increase and knit in the round, ending in a pompom hat with nothing to sew.
craft: knit
premium: true
project: first-hat
colours: {A: '#4a9ea5'}
lessons:
  - shaping-two-together
  - shaping-paired-decreases
  - shaping-front-and-back
  - shaping-make-one
  - shaping-gauge
  - shaping-in-the-round
  - shaping-small-rounds
  - shaping-crown
  - shaping-hat
