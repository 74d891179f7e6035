- id: 1
  type: choice
  sentence: Tom [has been running] round the playground since break.
  subject: Tom
  person: he
  verb: run
  distractors: [has been runing, have been runing]
  reason:
    en: 'Tom goes with “has been”. Double the n in “run”: “running”.'
    zh: Tom 配 has been；run 要重複 n，再加 ing。

- id: 2
  type: choice
  sentence: How long [have you been waiting] outside?
  subject: you
  person: you
  verb: wait
  form: question
  distractors: [you have been waiting, has you been waiting]
  reason:
    en: In this question, “have” goes before “you”.
    zh: 在這個問句裏，have 要放在 you 前面。

- id: 3
  type: choice
  sentence: Amy [has not been feeling] well since the boat trip.
  subject: Amy
  person: he
  verb: feel
  form: negative
  distractors: [have not been feeling, does not been feeling]
  reason:
    en: Amy is one girl, so use “has not been feeling”.
    zh: Amy 配 has not been，再加 feeling。

- id: 4
  type: choice
  sentence: '[Has the cat been sitting] on my jumper again?'
  subject: the cat
  person: he
  verb: sit
  form: question
  distractors: [Has the cat been siting, Have the cat been siting, Have the cat been sitting]
  reason:
    en: 'One cat, so start with “Has”. Double the t in “sit”: “sitting”.'
    zh: 貓只有一隻，用 Has；sit 要重複 t，再加 ing。

- id: 5
  type: choice
  sentence: We [have been making] lanterns all evening.
  subject: We
  person: we
  verb: make
  distractors: [have been makeing, has been makeing]
  reason:
    en: '“We” goes with “have been”. Drop the e in “make”: “making”.'
    zh: We 配 have been；make 要去掉 e，再加 ing。

- id: 6
  type: choice
  sentence: You [haven't been listening] to me!
  subject: You
  person: you
  verb: listen
  form: negative
  distractors: [don't been listening, haven't been listen]
  reason:
    en: Use “haven't been”, and change “listen” to “listening”.
    zh: 先用 haven't been，再加 listening。

- id: 7
  type: choice
  sentence: What [has Ben been doing] in the kitchen?
  subject: Ben
  person: he
  verb: do
  form: question
  distractors: [have Ben been doing, is Ben been doing]
  reason:
    en: Ben is one boy, so put “has” before Ben.
    zh: Ben 是一個人，把 has 放在 Ben 前面。

- id: 8
  type: choice
  sentence: Dad [has been lying] on the sofa since dinner.
  subject: Dad
  person: he
  verb: lie
  distractors: [has been lieing, has been lie]
  reason:
    en: 'The ie in “lie” changes to y: “lying”.'
    zh: lie 的 ie 要變成 y，再加 ing：lying。

- id: 9
  type: choice
  sentence: The lifts [have not been working] since the typhoon.
  subject: The lifts
  person: they
  verb: work
  form: negative
  distractors: [has not been working, not have been working]
  reason:
    en: Many lifts, so use “have”. Put “not” after “have”.
    zh: 升降機不止一部，用 have；not 放在 have 後面。

- id: 10
  type: choice
  sentence: '[Have the boys been digging] in Grandpa''s garden?'
  subject: the boys
  person: they
  verb: dig
  form: question
  distractors: [Has the boys been digging, Has the boys been diging]
  reason:
    en: 'Many boys, so start with “Have”. Double the g in “dig”: “digging”.'
    zh: 男孩不止一個，用 Have；dig 要重複 g，再加 ing。

- id: 11
  type: choice
  sentence: Mia [has been writing] a story about dragons all week.
  subject: Mia
  person: he
  verb: write
  distractors: [has been writeing, has been writting]
  reason:
    en: 'Drop the e in “write” and keep one t: “writing”.'
    zh: write 要去掉 e，再加 ing，只有一個 t。

- id: 12
  type: choice
  sentence: My goldfish [hasn't been eating] its food lately.
  subject: My goldfish
  person: he
  verb: eat
  form: negative
  distractors: [hasn't eating, doesn't been eating]
  reason:
    en: Put “been” between “hasn't” and “eating”.
    zh: hasn't 和 eating 中間要加 been。

- id: 13
  type: choice
  sentence: Why [have you been hiding] behind the curtain?
  subject: you
  person: you
  verb: hide
  form: question
  distractors: [have you been hideing, are you been hideing, are you been hiding]
  reason:
    en: 'Put “have” before “you”. Drop the e in “hide”: “hiding”.'
    zh: 把 have 放在 you 前面；hide 要去掉 e，再加 ing。

- id: 14
  type: choice
  sentence: Mum and Grandma [have been shopping] since ten o'clock.
  subject: Mum and Grandma
  person: they
  verb: shop
  distractors: [has been shopping, has been shoping]
  reason:
    en: 'Two people, so use “have been”. Double the p in “shop”: “shopping”.'
    zh: 兩個人用 have been；shop 要重複 p，再加 ing。

- id: 15
  type: choice
  sentence: '[Has it been raining] all night?'
  subject: it
  person: he
  verb: rain
  form: question
  distractors: [Does it been raining, Has it been rain]
  reason:
    en: Start with “Has”, and change “rain” to “raining”.
    zh: 問句用 Has 開頭，rain 要變成 raining。

- id: 16
  type: choice
  sentence: I [have not been using] your crayons, I promise!
  subject: I
  person: I
  verb: use
  form: negative
  distractors: [have not using, am not been using]
  reason:
    en: '“I” goes with “have not been”. Drop the e in “use”: “using”.'
    zh: I 配 have not been；use 要變成 using。

- id: 17
  type: blank
  sentence: The children [have been swimming] since the pool opened.
  subject: The children
  person: they
  verb: swim
  reason:
    en: 'Many children, so use “have been”. Double the m: “swimming”.'
    zh: 孩子不止一個，用 have been；swim 要重複 m。

- id: 18
  type: blank
  sentence: Ben [has not been doing] his homework lately.
  subject: Ben
  person: he
  verb: do
  form: negative
  reason:
    en: Ben goes with “has not been”, then “doing”.
    zh: Ben 配 has not been，再加 doing。

- id: 19
  type: blank
  sentence: '[Have you been eating] my chocolate?'
  subject: you
  person: you
  verb: eat
  form: question
  reason:
    en: Put “Have” before “you”, then add “been eating”.
    zh: 把 Have 放在 you 前面，再加 been eating。

- id: 20
  type: blank
  sentence: The lion [has been dancing] to the drums for an hour.
  subject: The lion
  person: he
  verb: dance
  reason:
    en: 'One lion, so use “has been”. Drop the e in “dance”: “dancing”.'
    zh: 獅子配 has been；dance 要去掉 e，再加 ing。

- id: 21
  type: blank
  sentence: How long [has Amy been skipping]?
  subject: Amy
  person: he
  verb: skip
  form: question
  reason:
    en: 'Put “has” before Amy. Double the p in “skip”: “skipping”.'
    zh: 把 has 放在 Amy 前面；skip 要重複 p，再加 ing。

- id: 22
  type: blank
  sentence: We [haven't been walking] for long, Tom. Keep going!
  subject: We
  person: we
  verb: walk
  form: negative
  reason:
    en: “We” goes with “haven't been”, then “walking”.
    zh: We 配 haven't been，再加 walking。

- id: 23
  type: blank
  sentence: I [have been saving] my pocket money since Easter.
  subject: I
  person: I
  verb: save
  reason:
    en: '“I” goes with “have been”. Drop the e in “save”: “saving”.'
    zh: I 配 have been；save 要去掉 e，再加 ing。

- id: 24
  type: blank
  sentence: Where [have they been playing]? They are so muddy!
  subject: they
  person: they
  verb: play
  form: question
  reason:
    en: Put “have” before “they”, then add “been playing”.
    zh: 把 have 放在 they 前面，再加 been playing。

- id: 25
  type: blank
  sentence: Grandpa [hasn't been wearing] his new glasses lately.
  subject: Grandpa
  person: he
  verb: wear
  form: negative
  reason:
    en: Grandpa goes with “hasn't been”, then “wearing”.
    zh: Grandpa 配 hasn't been wearing。

- id: 26
  type: blank
  sentence: The puppy [has been chasing] its tail all morning.
  subject: The puppy
  person: he
  verb: chase
  reason:
    en: 'One puppy, so use “has been”. Drop the e in “chase”: “chasing”.'
    zh: 小狗配 has been；chase 要去掉 e，再加 ing。

- id: 27
  type: blank
  sentence: '[Has Mum been cutting] onions? Her eyes are red.'
  subject: Mum
  person: he
  verb: cut
  form: question
  reason:
    en: 'Put “Has” before Mum. Double the t in “cut”: “cutting”.'
    zh: 把 Has 放在 Mum 前面；cut 要重複 t，再加 ing。

- id: 28
  type: blank
  sentence: My plants [have not been growing] well this winter.
  subject: My plants
  person: they
  verb: grow
  form: negative
  reason:
    en: Many plants, so use “have not been”, then “growing”.
    zh: 植物不止一棵，用 have not been growing。

- id: 29
  type: blank
  sentence: My sister [has been studying] for her test since Monday.
  subject: My sister
  person: he
  verb: study
  reason:
    en: 'One sister, so use “has been”. “Study” keeps its y: “studying”.'
    zh: 用 has been；study 保留 y，直接加 ing。

- id: 30
  type: blank
  sentence: How long [have we been riding] on this tram?
  subject: we
  person: we
  verb: ride
  form: question
  reason:
    en: 'Put “have” before “we”. Drop the e in “ride”: “riding”.'
    zh: 把 have 放在 we 前面；ride 要去掉 e，再加 ing。
