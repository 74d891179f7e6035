- id: 1
  type: choice
  sentence: Tom [has not fed] the turtle yet.
  subject: Tom
  person: he
  verb: feed
  form: negative
  distractors: [has not feeded, have not feeded]
  reason:
    en: 'Tom goes with “has not”. “Feed” is special: “feed, fed, fed”.'
    zh: Tom 配 has not；feed 要變成 fed。

- id: 2
  type: choice
  sentence: '[Have you ever flown] in a helicopter?'
  subject: you
  person: you
  verb: fly
  form: question
  adverb: ever
  distractors: [Have you ever flew, Did you ever flew]
  reason:
    en: After “Have you ever”, “fly” changes to “flown”.
    zh: 在 Have you ever 後面，fly 要變成 flown。

- id: 3
  type: choice
  sentence: Oh dear! The puppy [has broken] Dad's glasses.
  subject: The puppy
  person: he
  verb: break
  distractors: [has breaked, have breaked, have broken]
  reason:
    en: 'One puppy, so use “has”. “Break” is special: “break, broke, broken”.'
    zh: 小狗只有一隻，用 has；break 要變成 broken。

- id: 4
  type: choice
  sentence: We [haven't bought] any mooncakes yet.
  subject: We
  person: we
  verb: buy
  form: negative
  distractors: [didn't bought, haven't buyed]
  reason:
    en: 'Put “haven''t” before “bought”. “Buy” is special: “buy, bought, bought”.'
    zh: haven't 後面用 bought，buy 是不規則動詞。

- id: 5
  type: choice
  sentence: '[Has Mia written] her name on the card?'
  subject: Mia
  person: he
  verb: write
  form: question
  distractors: [Has Mia wrote, Have Mia wrote, Have Mia written]
  reason:
    en: 'Mia goes with “Has”. “Write” is special: “write, wrote, written”.'
    zh: Mia 配 Has；write 要變成 written。

- id: 6
  type: choice
  sentence: I [have never ridden] a camel.
  subject: I
  person: I
  verb: ride
  adverb: never
  distractors: [have never rode, am never ride]
  reason:
    en: After “have never”, “ride” changes to “ridden”.
    zh: 在 have never 後面，ride 要變成 ridden。

- id: 7
  type: choice
  sentence: Amy [has studied] all her spelling words.
  subject: Amy
  person: he
  verb: study
  distractors: [has studyed, have studyed]
  reason:
    en: 'Amy goes with “has”. The y in “study” changes to i: “studied”.'
    zh: Amy 配 has；study 的 y 要變成 i，再加 ed。

- id: 8
  type: choice
  sentence: Where [have the ants gone] with the cake crumbs?
  subject: the ants
  person: they
  verb: go
  form: question
  distractors: [has the ants gone, have the ants went, has the ants went]
  reason:
    en: 'Many ants, so use “have”. “Go” is special: “go, went, gone”.'
    zh: 螞蟻有很多隻，用 have；go 要變成 gone。

- id: 9
  type: choice
  sentence: Grandpa [hasn't drunk] his tea yet.
  subject: Grandpa
  person: he
  verb: drink
  form: negative
  distractors: [haven't drunk, doesn't drunk]
  reason:
    en: Grandpa is a “he”, so use “hasn't”, then “drunk”.
    zh: Grandpa 即是 he，用 hasn't drunk。

- id: 10
  type: choice
  sentence: Oops! I [have dropped] my fish ball.
  subject: I
  person: I
  verb: drop
  distractors: [have droped, has droped]
  reason:
    en: '“I” goes with “have”. Double the p in “drop”: “dropped”.'
    zh: I 配 have；drop 要重複 p，再加 ed。

- id: 11
  type: choice
  sentence: '[Has the bell rung] yet?'
  subject: the bell
  person: he
  verb: ring
  form: question
  distractors: [Has the bell ringed, Does the bell rung]
  reason:
    en: 'Start with “Has”. “Ring” is special: “ring, rang, rung”.'
    zh: 問句用 Has 開頭；ring 要變成 rung。

- id: 12
  type: choice
  sentence: My cousins [have not met] my hamster yet.
  subject: My cousins
  person: they
  verb: meet
  form: negative
  distractors: [has not met, are not meet]
  reason:
    en: There is more than one cousin, so use “have not”, then “met”.
    zh: cousins 不止一人，用 have not met。

- id: 13
  type: choice
  sentence: Somebody [has taken] my pencil!
  subject: Somebody
  person: he
  verb: take
  distractors: [has took, have took]
  reason:
    en: '“Somebody” goes with “has”. “Take” is special: “take, took, taken”.'
    zh: Somebody 配 has；take 要變成 taken。

- id: 14
  type: choice
  sentence: How many stars [have you drawn] so far?
  subject: you
  person: you
  verb: draw
  form: question
  distractors: [you have drawn, have you drawed, you have drawed]
  reason:
    en: In this question, “have” goes before “you”. “Draw” changes to “drawn”.
    zh: 這個問句把 have 放在 you 前；draw 變成 drawn。

- id: 15
  type: choice
  sentence: The ferry [has not left] yet, so run!
  subject: The ferry
  person: he
  verb: leave
  form: negative
  distractors: [not has left, has not leaved]
  reason:
    en: 'Put “not” after “has”. “Leave” is special: “leave, left, left”.'
    zh: not 要放在 has 後面；leave 要變成 left。

- id: 16
  type: choice
  sentence: Our bean plants [have grown] so tall!
  subject: Our bean plants
  person: they
  verb: grow
  distractors: [has grown, has growed]
  reason:
    en: 'Many plants, so use “have”. “Grow” is special: “grow, grew, grown”.'
    zh: 植物不止一棵，用 have；grow 要變成 grown。

- id: 17
  type: blank
  sentence: I [have forgotten] my water bottle again.
  subject: I
  person: I
  verb: forget
  reason:
    en: '“I” goes with “have”. “Forget” is special: “forget, forgot, forgotten”.'
    zh: I 配 have；forget 要變成 forgotten。

- id: 18
  type: blank
  sentence: Ben [has not tidied] his desk yet.
  subject: Ben
  person: he
  verb: tidy
  form: negative
  reason:
    en: 'Ben goes with “has not”. The y in “tidy” changes to i: “tidied”.'
    zh: Ben 配 has not；tidy 的 y 變成 i，再加 ed。

- id: 19
  type: blank
  sentence: '[Have you seen] my other sock?'
  subject: you
  person: you
  verb: see
  form: question
  reason:
    en: 'Put “Have” before “you”. “See” is special: “see, saw, seen”.'
    zh: 把 Have 放在 you 前面；see 要變成 seen。

- id: 20
  type: blank
  sentence: Grandma [has given] me a red packet.
  subject: Grandma
  person: he
  verb: give
  reason:
    en: 'Grandma goes with “has”. “Give” is special: “give, gave, given”.'
    zh: Grandma 配 has；give 要變成 given。

- id: 21
  type: blank
  sentence: The children [haven't had] lunch yet.
  subject: The children
  person: they
  verb: have
  form: negative
  reason:
    en: Many children, so use “haven't”. The verb “have” changes to “had”.
    zh: 孩子不止一個，用 haven't，再加 had。

- id: 22
  type: blank
  sentence: '[Has Dad found] his keys yet?'
  subject: Dad
  person: he
  verb: find
  form: question
  reason:
    en: 'Put “Has” before “Dad”. “Find” is special: “find, found, found”.'
    zh: 把 Has 放在 Dad 前面；find 要變成 found。

- id: 23
  type: blank
  sentence: Hooray! We [have won] the dragon boat race!
  subject: We
  person: we
  verb: win
  reason:
    en: '“We” goes with “have”. “Win” is special: “win, won, won”.'
    zh: We 配 have；win 要變成 won。

- id: 24
  type: blank
  sentence: My parrot [hasn't spoken] since Sunday.
  subject: My parrot
  person: he
  verb: speak
  form: negative
  reason:
    en: One parrot, so use “hasn't”. “Speak” changes to “spoken”.
    zh: 鸚鵡只有一隻，用 hasn't；speak 變成 spoken。

- id: 25
  type: blank
  sentence: What [have they made] for the school fair?
  subject: they
  person: they
  verb: make
  form: question
  reason:
    en: 'Put “have” before “they”. “Make” is special: “make, made, made”.'
    zh: 把 have 放在 they 前面；make 要變成 made。

- id: 26
  type: blank
  sentence: Miss Lee [has planned] a picnic for us.
  subject: Miss Lee
  person: he
  verb: plan
  reason:
    en: 'Miss Lee goes with “has”. Double the n in “plan”: “planned”.'
    zh: Miss Lee 配 has；plan 要重複 n，再加 ed。

- id: 27
  type: blank
  sentence: I [have not swum] in the sea this year.
  subject: I
  person: I
  verb: swim
  form: negative
  reason:
    en: '“I” goes with “have not”. “Swim” is special: “swim, swam, swum”.'
    zh: I 配 have not；swim 要變成 swum。

- id: 28
  type: blank
  sentence: '[Has your brother tried] the mango pudding?'
  subject: your brother
  person: he
  verb: try
  form: question
  reason:
    en: 'Your brother is a “he”, so start with “Has”. Change the y to i: “tried”.'
    zh: your brother 配 Has；try 要變成 tried。

- id: 29
  type: blank
  sentence: Shh! The kittens [have fallen] asleep.
  subject: The kittens
  person: they
  verb: fall
  reason:
    en: 'Many kittens, so use “have”. “Fall” is special: “fall, fell, fallen”.'
    zh: 小貓不止一隻，用 have；fall 要變成 fallen。

- id: 30
  type: blank
  sentence: Why [has Tom brought] a frog to school?
  subject: Tom
  person: he
  verb: bring
  form: question
  reason:
    en: 'Put “has” before “Tom”. “Bring” is special: “bring, brought, brought”.'
    zh: 把 has 放在 Tom 前面；bring 要變成 brought。
