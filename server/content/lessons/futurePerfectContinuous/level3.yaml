- id: 1
  type: choice
  sentence: By the time we land tomorrow, Grandpa [will have been snoring] for nine hours.
  subject: Grandpa
  person: he
  verb: snore
  distractors: [had been snoring, will has been snoring]
  reason:
    en: We count up to tomorrow's landing. After “will”, use “have been”.
    zh: 計算到明天降落為止；will 後面用 have been。

- id: 2
  type: choice
  sentence: Next September, Tom and I [will have known] each other for seven years.
  subject: Tom and I
  person: we
  verb: know
  tense: futurePerfect
  distractors: [will have been knowing, will be knowing]
  reason:
    en: Knowing someone is not an action, so say “will have known”.
    zh: know（認識）不是動作，用 will have known。

- id: 3
  type: choice
  sentence: What awful weather! By tomorrow, it [will have been pouring] for ten days.
  subject: it
  person: he
  verb: pour
  distractors: [had been pouring, had being pouring]
  reason:
    en: 'We count the days up to tomorrow: “will have been pouring”.'
    zh: 計算到明天為止，用 will have been pouring。

- id: 4
  type: choice
  sentence: When she finishes tonight, Miss Lee [will have been marking] books for hours.
  subject: Miss Lee
  person: he
  verb: mark
  distractors: [had been marking, will having been marking]
  reason:
    en: 'She will keep marking until tonight: “will have been marking”.'
    zh: 一直批改到今晚，用 will have been marking。

- id: 5
  type: choice
  sentence: When the ferry finally came yesterday, we [had been sitting] on the pier since noon.
  subject: we
  person: we
  verb: sit
  tense: pastPerfectContinuous
  distractors: [will have been sitting, have been sitting]
  reason:
    en: 'It went on until the ferry came yesterday: “had been sitting”.'
    zh: 一直坐到昨天渡輪來，用 had been sitting。

- id: 6
  type: choice
  sentence: Next Friday, Amy [will have been playing] the same violin tune for a month.
  subject: Amy
  person: he
  verb: play
  distractors: [had been playing, was been playing]
  reason:
    en: 'We count the month up to next Friday: “will have been playing”.'
    zh: 計算到下星期五為止，用 will have been playing。

- id: 7
  type: choice
  sentence: How long [will your uncle have been selling] fish balls by next year?
  subject: your uncle
  person: he
  verb: sell
  form: question
  distractors: [has your uncle been selling, will your uncle have been sold]
  reason:
    en: “Next year” is in the future, so use “will” and “have been selling”.
    zh: next year 是將來，問句要用 will。

- id: 8
  type: choice
  sentence: In five more minutes, Ben [will have been choosing] a cake for half an hour!
  subject: Ben
  person: he
  verb: choose
  distractors: [was choosing, will have been chosen]
  reason:
    en: '“In five more minutes” looks ahead: “will have been choosing”.'
    zh: 五分鐘後是將來，用 will have been choosing。

- id: 9
  type: choice
  sentence: By the end of next week, I [will have lost] exactly three baby teeth.
  subject: I
  person: I
  verb: lose
  tense: futurePerfect
  distractors: [will have been losing, have been losing]
  reason:
    en: “Exactly three” counts the result, so use “will have lost”.
    zh: exactly three 說的是結果，用 will have lost。

- id: 10
  type: choice
  sentence: The runners will be thirsty because they [will have been racing] since dawn.
  subject: they
  person: they
  verb: race
  distractors: [were been racing, will has been racing]
  reason:
    en: 'They will keep racing from dawn until then: “will have been racing”.'
    zh: 從清晨一直跑到那時，用 will have been racing。

- id: 11
  type: choice
  sentence: When the parade ends tonight, the lion dancers [will have been leaping] for hours.
  subject: the lion dancers
  person: they
  verb: leap
  distractors: [had been leaping, will have being leaping]
  reason:
    en: 'We count the hours up to tonight: “will have been leaping”.'
    zh: 計算到今晚為止，用 will have been leaping。

- id: 12
  type: choice
  sentence: Don't worry. We [won't have been watching] long when you join us later.
  subject: We
  person: we
  verb: watch
  form: negative
  distractors: [hadn't been watching, won't have being watching]
  reason:
    en: You will come later, so use “won't have been watching”.
    zh: 你稍後才來，用 won't have been watching。

- id: 13
  type: choice
  sentence: My little brother is funny. Every night, he [says] good night to all his shoes.
  subject: he
  person: he
  verb: say
  tense: presentSimple
  distractors: [will have been saying, had been said]
  reason:
    en: “Every night” tells us it is a habit, so use “says”.
    zh: Every night 表示習慣，用 says。

- id: 14
  type: choice
  sentence: By next spring, the snail [will have been crawling] across our garden for a year.
  subject: the snail
  person: he
  verb: crawl
  distractors: [has been crawling, will have been crawled]
  reason:
    en: '“By next spring” is in the future: “will have been crawling”.'
    zh: 下個春天是將來，用 will have been crawling。

- id: 15
  type: choice
  sentence: '[Will Mia have been learning] Japanese for long when she visits Tokyo next summer?'
  subject: Mia
  person: he
  verb: learn
  form: question
  distractors: [Had Mia been learning, Will Mia has been learning]
  reason:
    en: “Next summer” is in the future. Use “Will”, then “have been”.
    zh: next summer 是將來，用 Will 加 have been。

- id: 16
  type: choice
  sentence: On my next birthday, I [will have been begging] for a puppy for four years.
  subject: I
  person: I
  verb: beg
  distractors: [have been begging, will had been begging, will having been begging]
  reason:
    en: 'We count up to my next birthday: “will have been begging”.'
    zh: 計算到下個生日為止，用 will have been begging。

- id: 17
  type: blank
  sentence: By this time tomorrow, Dad [will have been fixing] that shelf for three days.
  subject: Dad
  person: he
  verb: fix
  contrast: pastPerfectContinuous
  reason:
    en: '“This time tomorrow” is in the future: “will have been fixing”.'
    zh: 明天這個時候是將來，用 will have been fixing。

- id: 18
  type: blank
  sentence: One more page to go! By bedtime, Amy [will have finished] the whole book.
  subject: Amy
  person: he
  verb: finish
  tense: futurePerfect
  contrast: futurePerfectContinuous
  reason:
    en: “The whole book” will be done, so use “will have finished”.
    zh: 到時便看完整本書了，用 will have finished。

- id: 19
  type: blank
  sentence: In another ten minutes, we [will have been standing] here for two hours.
  subject: we
  person: we
  verb: stand
  contrast: presentPerfectContinuous
  reason:
    en: '“In another ten minutes” looks ahead: “will have been standing”.'
    zh: 十分鐘後是將來，用 will have been standing。

- id: 20
  type: blank
  sentence: By next year, Grandma [will have been doing] tai chi for fifty years.
  subject: Grandma
  person: he
  verb: do
  contrast: pastContinuous
  reason:
    en: 'We count the years up to next year: “will have been doing”.'
    zh: 計算到明年為止，用 will have been doing。

- id: 21
  type: blank
  sentence: Tom [had been rolling] in the sand for ages when Mum saw him yesterday.
  subject: Tom
  person: he
  verb: roll
  tense: pastPerfectContinuous
  contrast: futurePerfectContinuous
  reason:
    en: 'The rolling went on before Mum saw him yesterday: “had been rolling”.'
    zh: 昨天媽媽看見時，他已滾了很久，用 had been rolling。

- id: 22
  type: blank
  sentence: When we reach the campsite tonight, we [will have been hiking] for eight hours.
  subject: we
  person: we
  verb: hike
  contrast: pastPerfectContinuous
  reason:
    en: We are not at the campsite yet, so use “will have been hiking”.
    zh: 今晚才到營地，用 will have been hiking。

- id: 23
  type: blank
  sentence: If nobody finds Ben soon, he [will have been hiding] for an hour.
  subject: he
  person: he
  verb: hide
  contrast: pastSimple
  reason:
    en: “Soon” looks ahead, so use “will have been hiding”.
    zh: soon 指將來，用 will have been hiding。

- id: 24
  type: blank
  sentence: Oh dear, your shoelace is undone. Stand still, and I [will tie] it for you.
  subject: I
  person: I
  verb: tie
  tense: futureSimple
  contrast: futurePerfectContinuous
  reason:
    en: “Stand still” shows the help is coming next, so use “will tie”.
    zh: Stand still 表示接着才幫忙，用 will tie。

- id: 25
  type: blank
  sentence: How long [will the swallows have been flying] when they arrive next month?
  subject: the swallows
  person: they
  verb: fly
  form: question
  contrast: pastPerfectContinuous
  reason:
    en: “Next month” is in the future, so use “will” and “have been flying”.
    zh: next month 是將來，問句要用 will。

- id: 26
  type: blank
  sentence: By next term, Mia [will have been singing] in the choir for two years.
  subject: Mia
  person: he
  verb: sing
  contrast: presentPerfectContinuous
  reason:
    en: 'We count the years up to next term: “will have been singing”.'
    zh: 計算到下學期為止，用 will have been singing。

- id: 27
  type: blank
  sentence: We start at four tomorrow, so we [will not have been working] long by five.
  subject: we
  person: we
  verb: work
  form: negative
  contrast: pastContinuous
  reason:
    en: '“Tomorrow” is in the future: “will not have been working”.'
    zh: 明天是將來，用 will not have been working。

- id: 28
  type: blank
  sentence: Next Monday, this old piano [will have belonged] to our family for sixty years.
  subject: this old piano
  person: he
  verb: belong
  tense: futurePerfect
  contrast: futurePerfectContinuous
  reason:
    en: Belonging is not an action, so say “will have belonged”.
    zh: belong（屬於）不是動作，用 will have belonged。

- id: 29
  type: blank
  sentence: By the time the sun comes up, my hamster [will have been running] all night.
  subject: my hamster
  person: he
  verb: run
  contrast: pastPerfect
  reason:
    en: The sun is not up yet, so use “will have been running”.
    zh: 太陽還未升起，用 will have been running。

- id: 30
  type: blank
  sentence: Next week, the parrot [will have been copying] Dad's sneeze for a whole year.
  subject: the parrot
  person: he
  verb: copy
  contrast: presentPerfectContinuous
  reason:
    en: '“Next week” is in the future: “will have been copying”.'
    zh: 計算到下星期為止，用 will have been copying。
