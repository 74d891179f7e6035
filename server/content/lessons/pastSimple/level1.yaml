- id: 1
  type: choice
  sentence: "I [visited] my aunt yesterday."
  subject: I
  person: I
  verb: visit
  distractors:
    - visit
    - am visiting
  reason:
    en: "“Yesterday” is over, so add ed: “visited”."
    zh: "yesterday 表示過去，visit 要加 ed。"

- id: 2
  type: choice
  sentence: "Ben [washed] his bike last Sunday."
  subject: Ben
  person: he
  verb: wash
  distractors:
    - washes
    - is washing
  reason:
    en: "“Last Sunday” is over, so add ed: “washed”."
    zh: "last Sunday 表示過去，wash 要加 ed。"

- id: 3
  type: blank
  sentence: "We [played] in the park yesterday."
  subject: We
  person: we
  verb: play
  distractors:
    - play
    - playing
  reason:
    en: "“Yesterday” is over, so add ed: “played”."
    zh: "yesterday 表示過去，play 要加 ed。"

- id: 4
  type: choice
  sentence: "It [rained] a lot last night."
  subject: It
  person: he
  verb: rain
  distractors:
    - rains
    - was rain
  reason:
    en: "“Last night” is over, so add ed: “rained”."
    zh: "last night 表示過去，rain 要加 ed。"

- id: 5
  type: blank
  sentence: "Dad [cooked] fried rice last night."
  subject: Dad
  person: he
  verb: cook
  distractors:
    - cooks
    - was cook
  reason:
    en: "“Last night” is over, so add ed: “cooked”."
    zh: "last night 表示過去，cook 要加 ed。"

- id: 6
  type: choice
  sentence: "The film [started] five minutes ago."
  subject: The film
  person: he
  verb: start
  distractors:
    - starts
    - is starting
  reason:
    en: "“Ago” shows it is in the past, so say “started”."
    zh: "ago 表示過去，所以用 started。"

- id: 7
  type: choice
  sentence: "Mia [was] ill yesterday."
  subject: Mia
  person: he
  verb: be
  distractors:
    - were
    - has
  reason:
    en: "“Yesterday” is over, and Mia goes with “was”."
    zh: "yesterday 表示過去；Mia 配 was。"

- id: 8
  type: blank
  sentence: "Amy [painted] a rainbow last week."
  subject: Amy
  person: he
  verb: paint
  distractors:
    - paints
    - is painting
  reason:
    en: "“Last week” is over, so add ed: “painted”."
    zh: "last week 表示過去，paint 要加 ed。"

- id: 9
  type: choice
  sentence: "They [climbed] Lion Rock last autumn."
  subject: They
  person: they
  verb: climb
  distractors:
    - climb
    - were climb
  reason:
    en: "“Last autumn” is over, so add ed: “climbed”."
    zh: "last autumn 表示過去，climb 要加 ed。"

- id: 10
  type: blank
  sentence: "I [finished] my homework an hour ago."
  subject: I
  person: I
  verb: finish
  distractors:
    - finish
    - am finish
  reason:
    en: "“An hour ago” is in the past, so say “finished”."
    zh: "an hour ago 表示過去，用 finished。"

- id: 11
  type: choice
  sentence: "My puppy [chewed] my slipper yesterday."
  subject: My puppy
  person: he
  verb: chew
  distractors:
    - is chewing
    - chews
  reason:
    en: "“Yesterday” is over, so add ed: “chewed”."
    zh: "yesterday 表示過去，chew 要加 ed。"

- id: 12
  type: choice
  sentence: "We [went] to Ocean Park last month."
  subject: We
  person: we
  verb: go
  distractors:
    - go
    - goed
  reason:
    en: "“Last month” is over. “Go” is special: it becomes “went”."
    zh: "last month 表示過去；go 要變成 went。"

- id: 13
  type: blank
  sentence: "Grandma [called] us two days ago."
  subject: Grandma
  person: he
  verb: call
  distractors:
    - calls
    - calling
  reason:
    en: "“Two days ago” is in the past, so say “called”."
    zh: "two days ago 表示過去，用 called。"

- id: 14
  type: choice
  sentence: "You [helped] me a lot yesterday."
  subject: You
  person: you
  verb: help
  distractors:
    - help
    - are helping
  reason:
    en: "“Yesterday” is over, so add ed: “helped”."
    zh: "yesterday 表示過去，help 要加 ed。"

- id: 15
  type: blank
  sentence: "Tom [kicked] the ball, and it hit me."
  subject: Tom
  person: he
  verb: kick
  distractors:
    - kick
    - kicking
  reason:
    en: "“It hit me” shows this is over, so say “kicked”."
    zh: "球已經打中了我，所以 kick 要加 ed。"

- id: 16
  type: choice
  sentence: "The shops [were] busy last Saturday."
  subject: The shops
  person: they
  verb: be
  distractors:
    - was
    - are
  reason:
    en: "“Last Saturday” is over, and the shops go with “were”."
    zh: "說的是過去；shops 是複數，用 were。"

- id: 17
  type: choice
  sentence: "Last spring, we [planted] a lemon tree."
  subject: we
  person: we
  verb: plant
  distractors:
    - plant
    - are planting
  reason:
    en: "“Last spring” is over, so add ed: “planted”."
    zh: "Last spring 表示過去，plant 要加 ed。"

- id: 18
  type: blank
  sentence: "She [opened] her presents last night."
  subject: She
  person: he
  verb: open
  distractors:
    - opens
    - is open
  reason:
    en: "“Last night” is over, so add ed: “opened”."
    zh: "last night 表示過去，open 要加 ed。"

- id: 19
  type: choice
  sentence: "I [had] congee for breakfast yesterday."
  subject: I
  person: I
  verb: have
  distractors:
    - have
    - haved
  reason:
    en: "“Yesterday” is over. “Have” is special: it becomes “had”."
    zh: "yesterday 表示過去；have 要變成 had。"

- id: 20
  type: blank
  sentence: "The boys [cleaned] the classroom last Friday."
  subject: The boys
  person: they
  verb: clean
  distractors:
    - clean
    - are cleaning
  reason:
    en: "“Last Friday” is over, so add ed: “cleaned”."
    zh: "last Friday 表示過去，clean 要加 ed。"

- id: 21
  type: choice
  sentence: "Dinosaurs [lived] long ago."
  subject: Dinosaurs
  person: they
  verb: live
  distractors:
    - live
    - are living
  reason:
    en: "“Long ago” is in the past. “Live” ends in e, so just add d."
    zh: "long ago 表示過去；live 只要加 d。"

- id: 22
  type: choice
  sentence: "A frog [jumped] into my bag yesterday!"
  subject: A frog
  person: he
  verb: jump
  distractors:
    - jump
    - was jump
  reason:
    en: "“Yesterday” is over, so add ed: “jumped”."
    zh: "yesterday 表示過去，jump 要加 ed。"

- id: 23
  type: blank
  sentence: "Our plane [landed] ten minutes ago."
  subject: Our plane
  person: he
  verb: land
  distractors:
    - lands
    - landing
  reason:
    en: "“Ten minutes ago” is in the past, so say “landed”."
    zh: "ten minutes ago 表示過去，用 landed。"

- id: 24
  type: choice
  sentence: "Miss Lee [moved] to a new flat yesterday."
  subject: Miss Lee
  person: he
  verb: move
  distractors:
    - moves
    - move
  reason:
    en: "“Yesterday” is over. “Move” ends in e, so just add d."
    zh: "yesterday 表示過去；move 只要加 d。"

- id: 25
  type: blank
  sentence: "He [missed] the bus yesterday morning."
  subject: He
  person: he
  verb: miss
  distractors:
    - misses
    - was miss
  reason:
    en: "“Yesterday morning” is over, so add ed: “missed”."
    zh: "yesterday 表示過去，miss 要加 ed。"

- id: 26
  type: choice
  sentence: "I [saw] a dolphin last summer."
  subject: I
  person: I
  verb: see
  distractors:
    - see
    - am seeing
  reason:
    en: "“Last summer” is over. “See” is special: it becomes “saw”."
    zh: "last summer 表示過去；see 要變成 saw。"

- id: 27
  type: blank
  sentence: "Last night, we [looked] at the moon."
  subject: we
  person: we
  verb: look
  distractors:
    - look
    - are looking
  reason:
    en: "“Last night” is over, so add ed: “looked”."
    zh: "Last night 表示過去，look 要加 ed。"

- id: 28
  type: choice
  sentence: "Mum and Dad [danced] at yesterday's party."
  subject: Mum and Dad
  person: they
  verb: dance
  distractors:
    - dance
    - are dancing
  reason:
    en: "The party was “yesterday”. “Dance” ends in e, so just add d."
    zh: "派對在昨天舉行；dance 只要加 d。"

- id: 29
  type: blank
  sentence: "My sister [joined] the choir last year."
  subject: My sister
  person: he
  verb: join
  distractors:
    - joins
    - is joining
  reason:
    en: "“Last year” is over, so add ed: “joined”."
    zh: "last year 表示過去，join 要加 ed。"

- id: 30
  type: choice
  sentence: "Somebody [knocked] a minute ago."
  subject: Somebody
  person: he
  verb: knock
  distractors:
    - knocks
    - is knock
  reason:
    en: "“A minute ago” is in the past, so say “knocked”."
    zh: "a minute ago 表示過去，用 knocked。"
