- id: 1
  type: choice
  sentence: By tonight, I [will have finished] my model boat.
  subject: I
  person: I
  verb: finish
  distractors: [will have finishing, will had finishing]
  reason:
    en: It will be done by tonight. After “will have”, use “finished”.
    zh: 到今晚便已完成；will have 後面用 finished。

- id: 2
  type: choice
  sentence: Mum [will have cooked] dinner by seven o'clock.
  subject: Mum
  person: he
  verb: cook
  distractors: [will has cooked, will has cook, will have cook]
  reason:
    en: After “will”, use “have”, even for Mum. Then add “cooked”.
    zh: will 後面用 have，不用 has，再加 cooked。

- id: 3
  type: choice
  sentence: By tomorrow morning, the rain [will have stopped].
  subject: the rain
  person: he
  verb: stop
  distractors: [has stopped, will having stopped]
  reason:
    en: '“By tomorrow morning” is in the future: “will have stopped”.'
    zh: 明早是將來，用 will have stopped。

- id: 4
  type: choice
  sentence: We [will have cleaned] the flat before New Year comes.
  subject: We
  person: we
  verb: clean
  distractors: [will cleaned, will have cleaning]
  reason:
    en: Put “have” between “will” and “cleaned”.
    zh: will 和 cleaned 中間要加 have。

- id: 5
  type: choice
  sentence: Hurry! The shop [will have closed] by nine.
  subject: The shop
  person: he
  verb: close
  distractors: [will has closed, will have closing]
  reason:
    en: It will be shut by nine. After “will”, use “have closed”.
    zh: 到九時便已關門；will 後面用 have closed。

- id: 6
  type: choice
  sentence: By next Friday, Amy [will have painted] six pictures.
  subject: Amy
  person: he
  verb: paint
  distractors: [had painted, will had painted]
  reason:
    en: “By next Friday” is in the future, so use “will have painted”.
    zh: 下星期五是將來，用 will have painted。

- id: 7
  type: choice
  sentence: Grandpa [will have walked] round the park twice by eight.
  subject: Grandpa
  person: he
  verb: walk
  distractors: [will have walks, will has walks]
  reason:
    en: Two laps will be done by eight. After “will have”, use “walked”.
    zh: 到八時便已走完；will have 後面用 walked。

- id: 8
  type: choice
  sentence: By lunchtime, our train [will have arrived] in Beijing.
  subject: our train
  person: he
  verb: arrive
  distractors: [will arrived, will having arrived]
  reason:
    en: Put “have” between “will” and “arrived”.
    zh: will 和 arrived 中間要加 have。

- id: 9
  type: choice
  sentence: The children [will have planted] ten trees by Sunday.
  subject: The children
  person: they
  verb: plant
  distractors: [will have planting, will are planting]
  reason:
    en: The planting will be done by Sunday. After “will have”, use “planted”.
    zh: 到星期日便已種好；will have 後面用 planted。

- id: 10
  type: choice
  sentence: By next month, Tom [will have moved] to a new school.
  subject: Tom
  person: he
  verb: move
  distractors: [have will moved, has will moved]
  reason:
    en: “Will” comes first, then “have”, then “moved”.
    zh: 次序是先 will，再 have，最後 moved。

- id: 11
  type: choice
  sentence: The ice [will have melted] before we get home.
  subject: The ice
  person: he
  verb: melt
  distractors: [had melted, will had melted]
  reason:
    en: We are not home yet, so use “will have melted”.
    zh: 我們還未到家，是將來，用 will have melted。

- id: 12
  type: choice
  sentence: By bedtime, you [will have asked] me a hundred questions!
  subject: you
  person: you
  verb: ask
  distractors: [will have ask, will having ask]
  reason:
    en: We count up to bedtime. After “will have”, use “asked”.
    zh: 計算到睡覺時為止；will have 後面用 asked。

- id: 13
  type: choice
  sentence: Dad [will have washed] the car by noon tomorrow.
  subject: Dad
  person: he
  verb: wash
  distractors: [has washed, will has washed]
  reason:
    en: “By noon tomorrow” is in the future. After “will”, use “have”.
    zh: 明天中午是將來；will 後面用 have。

- id: 14
  type: choice
  sentence: By spring, these tadpoles [will have changed] into frogs.
  subject: these tadpoles
  person: they
  verb: change
  distractors: [will changed, will have changing]
  reason:
    en: Use “will have”, and then “changed”.
    zh: 先用 will have，再加 changed。

- id: 15
  type: choice
  sentence: Miss Lee [will have marked] all our books by Monday.
  subject: Miss Lee
  person: he
  verb: mark
  distractors: [wills have marked, wills have mark]
  reason:
    en: “Will” never takes an s. Use “will have marked”.
    zh: will 不用加 s，用 will have marked。

- id: 16
  type: choice
  sentence: By the end of today, I [will have used] all my glue.
  subject: I
  person: I
  verb: use
  distractors: [am have used, will having used]
  reason:
    en: 'The glue will be gone by the end of today: “will have used”.'
    zh: 到今天結束時便已用完，用 will have used。

- id: 17
  type: choice
  sentence: The concert [will have ended] by ten tonight.
  subject: The concert
  person: he
  verb: end
  distractors: [will has ended, will has ending, will have ending]
  reason:
    en: It will be over by ten. Use “will have”, then “ended”.
    zh: 到十時便已結束，用 will have ended。

- id: 18
  type: choice
  sentence: By next week, Hop [will have eaten] every carrot in the garden.
  subject: Hop
  person: he
  verb: eat
  distractors: [will have eated, will has eated]
  reason:
    en: 'Use “will have”. “Eat” is special: “eat, ate, eaten”.'
    zh: 先用 will have，再把 eat 變成 eaten。

- id: 19
  type: blank
  sentence: Ben [will have packed] his suitcase by tomorrow.
  subject: Ben
  person: he
  verb: pack
  distractors: [will has packed, will have packing]
  reason:
    en: It will be done by tomorrow. After “will”, use “have packed”.
    zh: 到明天便已收拾好；will 後面用 have packed。

- id: 20
  type: blank
  sentence: By five o'clock, we [will have played] three matches.
  subject: we
  person: we
  verb: play
  distractors: [will played, will have playing]
  reason:
    en: 'We count the matches up to five o''clock: “will have played”.'
    zh: 計算到五時為止的場數，用 will have played。

- id: 21
  type: blank
  sentence: Grandma [will have baked] fifty biscuits before the fair opens.
  subject: Grandma
  person: he
  verb: bake
  distractors: [will have baking, will having baked]
  reason:
    en: The baking will be done first. After “will have”, use “baked”.
    zh: 開幕前便已焗好；will have 後面用 baked。

- id: 22
  type: blank
  sentence: By next summer, Mia [will have saved] enough for a scooter.
  subject: Mia
  person: he
  verb: save
  distractors: [has saved, will has saved]
  reason:
    en: “By next summer” is in the future, so use “will have saved”.
    zh: 下個夏天是將來，用 will have saved。

- id: 23
  type: blank
  sentence: The flowers [will have opened] by New Year's Day.
  subject: The flowers
  person: they
  verb: open
  distractors: [will having opened, will opened]
  reason:
    en: 'They will be open by New Year''s Day: “will have opened”.'
    zh: 到了元旦，花便已經開了，用 will have opened。

- id: 24
  type: blank
  sentence: Come at four. I [will have done] my homework by then.
  subject: I
  person: I
  verb: do
  distractors: [will have did, will had did]
  reason:
    en: '“By then” means by four. “Do” is special: “do, did, done”.'
    zh: by then 即是到四時；do 要變成 done。

- id: 25
  type: blank
  sentence: They [will have fixed] the lift by tomorrow evening.
  subject: They
  person: they
  verb: fix
  distractors: [have will fixed, have will fix]
  reason:
    en: “Will” comes first, then “have”, then “fixed”.
    zh: 次序是先 will，再 have，最後 fixed。

- id: 26
  type: blank
  sentence: By sunset, we [will have climbed] Lion Rock.
  subject: we
  person: we
  verb: climb
  distractors: [will have climbing, will having climbed]
  reason:
    en: 'The climb will be done by sunset: “will have climbed”.'
    zh: 到日落時便已爬完，用 will have climbed。

- id: 27
  type: blank
  sentence: My sister [will have started] school by next October.
  subject: My sister
  person: he
  verb: start
  distractors: [will has started, has started]
  reason:
    en: “By next October” is in the future. After “will”, use “have”.
    zh: 下個十月是將來；will 後面用 have。

- id: 28
  type: blank
  sentence: Soon, the puppy [will have chewed] all my slippers!
  subject: the puppy
  person: he
  verb: chew
  distractors: [will have chewing, will has chewing]
  reason:
    en: “Soon” looks ahead. After “will have”, use “chewed”.
    zh: Soon 指將來；will have 後面用 chewed。

- id: 29
  type: blank
  sentence: By Saturday, you [will have visited] all your cousins.
  subject: you
  person: you
  verb: visit
  distractors: [will visited, will had visited]
  reason:
    en: 'The visits will be done by Saturday: “will have visited”.'
    zh: 到星期六便已探訪完，用 will have visited。

- id: 30
  type: blank
  sentence: The bus [will have reached] the airport by half past two.
  subject: The bus
  person: he
  verb: reach
  distractors: [will has reached, will has reach]
  reason:
    en: It will be there by half past two. After “will”, use “have”.
    zh: 到兩時半便已到達；will 後面用 have。
