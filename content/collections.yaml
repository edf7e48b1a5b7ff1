# Each comes round every year, from and to the month and day given. A pattern joins by its header.
winter:
  title: Winter warmers
  description: Thick yarn and long evenings. Things to wrap up in.
  from: 12-01
  to: 03-01
valentines:
  title: With love
  description: Hearts, roses and small ways to say it.
  from: 01-24
  to: 02-14
spring:
  title: Spring things
  description: First flowers, fresh greens and lighter layers.
  from: 03-01
  to: 05-31
easter:
  title: Easter basket
  description: Eggs, chicks and bunnies for the table and the hunt.
  from: 03-10
  to: 04-25
summer:
  title: Summer days
  description: Cool cotton, ripe fruit and bags for going out.
  from: 06-01
  to: 08-31
seaside:
  title: By the sea
  description: Rock-pool creatures and things to pack for the beach.
  from: 07-01
  to: 08-10
back-to-school:
  title: Back to school
  description: Bookmarks, pencil pots and a charm for the new bag.
  from: 08-15
  to: 09-15
autumn:
  title: Autumn harvest
  description: Leaves, toadstools and the first hat of the year.
  from: 09-01
  to: 11-30
halloween:
  title: Halloween
  description: Pumpkins, bats and ghosts, none of them very frightening.
  from: 10-01
  to: 10-31
handmade-gifts:
  title: Handmade gifts
  description: Presents that you can finish in an evening or a weekend.
  from: 11-01
  to: 11-24
christmas:
  title: Christmas
  description: For the tree, the mantelpiece and the stockings.
  from: 11-20
  to: 12-26
