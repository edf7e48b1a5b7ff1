order: 2
title: First knitting stitches
description: Cast on, knit, purl and bind off, and finish a soft face cloth. You need never have held the needles.
craft: knit
project: first-knit-cloth
colours: {A: '#83cdc6'}
lessons:
  - knit-needles-and-yarn
  - knit-casting-on
  - knit-stitch
  - knit-turning
  - knit-binding-off
  - knit-purling
  - knit-rib
  - knit-reading
  - knit-cloth
