- id: 1
  type: choice
  sentence: By the time you wake up tomorrow, Grandpa [will have done] all his exercises.
  subject: Grandpa
  person: he
  verb: do
  distractors: [had done, has been doing]
  reason:
    en: 'They will be done before you wake up tomorrow: “will have done”.'
    zh: 你明天醒來前，爺爺便已做完，用 will have done。

- id: 2
  type: choice
  sentence: When we reached the bakery yesterday, they [had sold] every egg tart.
  subject: they
  person: they
  verb: sell
  tense: pastPerfect
  distractors: [will have sold, will have selled]
  reason:
    en: 'They sold them before we got there yesterday: “had sold”.'
    zh: 昨天我們到達前，蛋撻已賣光，用 had sold。

- id: 3
  type: choice
  sentence: Next June, Mia and I [will have known] each other for exactly five years.
  subject: Mia and I
  person: we
  verb: know
  distractors: [will be knowing, had known]
  reason:
    en: 'We count the five years up to next June: “will have known”.'
    zh: 計算到下個六月為止，用 will have known。

- id: 4
  type: choice
  sentence: If Ben eats one more dumpling, he [will have had] twenty altogether!
  subject: he
  person: he
  verb: have
  distractors: [was having, had been having]
  reason:
    en: 'We count the total after one more dumpling: “will have had”.'
    zh: 計算再吃一隻餃子後的總數，用 will have had。

- id: 5
  type: choice
  sentence: Is that the doorbell? Stay in your chair, Grandma. I [will see] who it is.
  subject: I
  person: I
  verb: see
  tense: futureSimple
  distractors: [will have seen, had seen]
  reason:
    en: This is an offer to do something next, so use “will see”.
    zh: 這是主動提出幫忙，接着才做，用 will see。

- id: 6
  type: choice
  sentence: Don't phone at eleven tonight. Everyone [will have gone] to bed long before then.
  subject: Everyone
  person: he
  verb: go
  distractors: [had gone, was going]
  reason:
    en: '“Before then” means before eleven tonight: “will have gone”.'
    zh: 今晚十一時前，大家便已睡了，用 will have gone。

- id: 7
  type: choice
  sentence: The race is next month. By then, we [will have trained] together twenty times.
  subject: we
  person: we
  verb: train
  distractors: [had trained, will has trained]
  reason:
    en: “By then” means by next month. After “will”, use “have”.
    zh: By then 即是到下個月；will 後面用 have。

- id: 8
  type: choice
  sentence: Walk faster, Tom! The ferry [will have sailed] by the time we reach the pier.
  subject: The ferry
  person: he
  verb: sail
  distractors: [had sailed, was sailing, will has sailed]
  reason:
    en: We are not at the pier yet, so use “will have sailed”.
    zh: 我們還未到碼頭，用 will have sailed。

- id: 9
  type: choice
  sentence: Good news! Amy [has found] her lost glove, and she is wearing it now.
  subject: Amy
  person: he
  verb: find
  tense: presentPerfect
  distractors: [will have found, will has found]
  reason:
    en: '“She is wearing it now” shows it is done already: “has found”.'
    zh: 她現在已戴着手套，所以用 has found。

- id: 10
  type: choice
  sentence: How many teeth [will you have lost] by your next birthday?
  subject: you
  person: you
  verb: lose
  form: question
  distractors: [have you lost, were you losing]
  reason:
    en: “By your next birthday” is in the future, so use “will”.
    zh: 下個生日是將來，用 will 加 have lost。

- id: 11
  type: choice
  sentence: This puzzle is huge. We [won't have found] all the corners by tomorrow night!
  subject: We
  person: we
  verb: find
  form: negative
  distractors: [haven't found, hadn't been finding]
  reason:
    en: '“By tomorrow night” is in the future: “won''t have found”.'
    zh: 明晚是將來，用 won't have found。

- id: 12
  type: choice
  sentence: When term ends next week, Miss Lee [will have taught] us ninety new words.
  subject: Miss Lee
  person: he
  verb: teach
  distractors: [had taught, has been teaching]
  reason:
    en: 'We count the words up to next week: “will have taught”.'
    zh: 計算到下星期為止的總數，用 will have taught。

- id: 13
  type: choice
  sentence: Dad [dropped] his phone in the soup last night, and we all laughed.
  subject: Dad
  person: he
  verb: drop
  tense: pastSimple
  distractors: [will have dropped, has dropped]
  reason:
    en: “Last night” is a finished time, so use “dropped”.
    zh: last night 是已結束的時間，用 dropped。

- id: 14
  type: choice
  sentence: The caterpillar is tiny now, but by next month it [will have become] a butterfly.
  subject: it
  person: he
  verb: become
  distractors: [has become, will have became]
  reason:
    en: “By next month” is in the future. After “will have”, use “become”.
    zh: 下個月是將來；will have 後面用 become。

- id: 15
  type: choice
  sentence: '[Will the builders have finished] our new playground before next term?'
  subject: the builders
  person: they
  verb: finish
  form: question
  distractors: [Had the builders finished, Have the builders been finishing]
  reason:
    en: “Next term” is in the future, so start with “Will”.
    zh: next term 是將來，問句用 Will 開頭。

- id: 16
  type: choice
  sentence: I read ten pages a day, so by next Sunday I [will have reached] the end.
  subject: I
  person: I
  verb: reach
  distractors: [had reached, was reaching]
  reason:
    en: '“By next Sunday” is in the future: “will have reached”.'
    zh: 下星期日是將來，用 will have reached。

- id: 17
  type: blank
  sentence: By the time Mum gets home tonight, we [will have hidden] all her birthday presents.
  subject: we
  person: we
  verb: hide
  contrast: pastPerfect
  reason:
    en: Mum is not home yet, so use “will have hidden”.
    zh: 媽媽今晚才回家，用 will have hidden。

- id: 18
  type: blank
  sentence: When we arrived last Friday, the film [had begun], so we crept in.
  subject: the film
  person: he
  verb: begin
  tense: pastPerfect
  contrast: futurePerfect
  reason:
    en: 'It began before we arrived last Friday: “had begun”.'
    zh: 上星期五我們到達前，電影已開始，用 had begun。

- id: 19
  type: blank
  sentence: Next Tuesday, my grandparents [will have owned] their noodle shop for forty years.
  subject: my grandparents
  person: they
  verb: own
  contrast: futureContinuous
  reason:
    en: 'We count the forty years up to next Tuesday: “will have owned”.'
    zh: 計算到下星期二為止，用 will have owned。

- id: 20
  type: blank
  sentence: Tom is on his last lap. In another minute, he [will have run] ten laps.
  subject: he
  person: he
  verb: run
  contrast: presentPerfect
  reason:
    en: “In another minute” is in the future, so use “will have run”.
    zh: 再過一分鐘是將來，用 will have run。

- id: 21
  type: blank
  sentence: You look cold, Mia. Wait a moment, and I [will bring] you a blanket.
  subject: I
  person: I
  verb: bring
  tense: futureSimple
  contrast: futurePerfect
  reason:
    en: '“Wait a moment” shows the help is coming next: “will bring”.'
    zh: Wait a moment 表示接着才做，用 will bring。

- id: 22
  type: blank
  sentence: Our tree is small now, but it [will have doubled] in size by next spring.
  subject: it
  person: he
  verb: double
  contrast: pastSimple
  reason:
    en: '“By next spring” is in the future: “will have doubled”.'
    zh: 下個春天是將來，用 will have doubled。

- id: 23
  type: blank
  sentence: Cook faster, Dad, or the guests [will not have eaten] anything by nine tonight.
  subject: the guests
  person: they
  verb: eat
  form: negative
  contrast: pastPerfect
  reason:
    en: '“By nine tonight” is still to come: “will not have eaten”.'
    zh: 今晚九時還未到，用 will not have eaten。

- id: 24
  type: blank
  sentence: Don't call at eight tonight. We [will be having] dinner, and my mouth will be full!
  subject: We
  person: we
  verb: have
  tense: futureContinuous
  contrast: futurePerfect
  reason:
    en: 'Dinner will still be going on at eight: “will be having”.'
    zh: 今晚八時正在吃飯，用 will be having。

- id: 25
  type: blank
  sentence: By this time next year, my baby brother [will have said] his first words.
  subject: my baby brother
  person: he
  verb: say
  contrast: presentPerfect
  reason:
    en: '“By this time next year” is in the future: “will have said”.'
    zh: 明年這個時候是將來，用 will have said。

- id: 26
  type: blank
  sentence: How many stars [will Amy have folded] by the end of next week?
  subject: Amy
  person: he
  verb: fold
  form: question
  contrast: pastPerfect
  reason:
    en: “Next week” is in the future, so use “will”, then “have folded”.
    zh: next week 是將來，用 will 加 have folded。

- id: 27
  type: blank
  sentence: If the cat knocks over this cup too, it [will have broken] five this week!
  subject: it
  person: he
  verb: break
  contrast: pastContinuous
  reason:
    en: 'We count the total after one more cup: “will have broken”.'
    zh: 計算再打破一隻杯後的總數，用 will have broken。

- id: 28
  type: blank
  sentence: Please stop tickling me, Ben! I [have asked] you three times so far.
  subject: I
  person: I
  verb: ask
  tense: presentPerfect
  contrast: futurePerfect
  reason:
    en: “So far” counts the times up to now, so use “have asked”.
    zh: so far 表示到現在為止，用 have asked。

- id: 29
  type: blank
  sentence: After tomorrow's trip to Lamma, we [will have visited] six islands altogether.
  subject: we
  person: we
  verb: visit
  contrast: presentPerfect
  reason:
    en: 'We count the islands after tomorrow''s trip: “will have visited”.'
    zh: 計算明天旅程後的總數，用 will have visited。

- id: 30
  type: blank
  sentence: By the time I am twenty, I hope somebody [will have invented] a homework robot.
  subject: somebody
  person: he
  verb: invent
  contrast: pastSimple
  reason:
    en: '“By the time I am twenty” is in the future: “will have invented”.'
    zh: 我二十歲是將來的事，用 will have invented。
