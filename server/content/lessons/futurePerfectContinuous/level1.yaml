- id: 1
  type: choice
  sentence: By six, Ben [will have been playing] chess for two hours.
  subject: Ben
  person: he
  verb: play
  distractors: [will has been playing, will having been playing]
  reason:
    en: After “will”, use “have”, even for Ben. Then add “been playing”.
    zh: will 後面用 have，再加 been playing。

- id: 2
  type: choice
  sentence: Soon, we [will have been waiting] for a whole hour.
  subject: we
  person: we
  verb: wait
  distractors: [will have been wait, will having been waiting]
  reason:
    en: “Soon” looks ahead. After “will have been”, use “waiting”.
    zh: Soon 指將來；been 後面用 waiting。

- id: 3
  type: choice
  sentence: The baby [will have been sleeping] for ten hours by morning.
  subject: The baby
  person: he
  verb: sleep
  distractors: [will been sleeping, will have being sleeping]
  reason:
    en: 'We count the hours up to morning: “will have been sleeping”.'
    zh: 計算到早上為止，用 will have been sleeping。

- id: 4
  type: choice
  sentence: Next month, I [will have been learning] English for three years.
  subject: I
  person: I
  verb: learn
  distractors: [had been learning, will had been learning]
  reason:
    en: “Next month” is in the future, so use “will have been”.
    zh: Next month 是將來，用 will have been。

- id: 5
  type: choice
  sentence: By tomorrow, it [will have been raining] for a week!
  subject: it
  person: he
  verb: rain
  distractors: [will has been raining, will has raining, will have raining]
  reason:
    en: We count up to tomorrow. Use “will have been”, then “raining”.
    zh: 計算到明天為止，用 will have been raining。

- id: 6
  type: choice
  sentence: Grandma [will have been cooking] all day by dinner time.
  subject: Grandma
  person: he
  verb: cook
  distractors: [will have been cooks, will have being cooking]
  reason:
    en: It goes on until dinner. After “will have been”, use “cooking”.
    zh: 一直煮到晚飯時；been 後面用 cooking。

- id: 7
  type: choice
  sentence: At noon, they [will have been walking] for four hours.
  subject: they
  person: they
  verb: walk
  distractors: [have will been walking, will been have walking]
  reason:
    en: The order is “will”, “have”, “been”, and then “walking”.
    zh: 次序是 will、have、been，最後 walking。

- id: 8
  type: choice
  sentence: In May, Miss Lee [will have been teaching] for twenty years.
  subject: Miss Lee
  person: he
  verb: teach
  distractors: [wills have been teaching, wills have been teach]
  reason:
    en: “Will” never takes an s. Use “will have been teaching”.
    zh: will 不用加 s，後面是 have been teaching。

- id: 9
  type: choice
  sentence: You [will have been reading] that comic for hours by bedtime.
  subject: You
  person: you
  verb: read
  distractors: [will have reading, will have being reading]
  reason:
    en: Put “been” between “will have” and “reading”.
    zh: will have 和 reading 中間要加 been。

- id: 10
  type: choice
  sentence: By lunchtime, the dog [will have been barking] all morning.
  subject: the dog
  person: he
  verb: bark
  distractors: [will have been bark, will be have been barking]
  reason:
    en: It goes on until lunchtime. After “will have been”, use “barking”.
    zh: 一直吠到午餐時；been 後面用 barking。

- id: 11
  type: choice
  sentence: Next week, Amy [will have been wearing] glasses for a year.
  subject: Amy
  person: he
  verb: wear
  distractors: [was been wearing, will has been wearing]
  reason:
    en: “Next week” is in the future, so use “will have been”.
    zh: Next week 是將來，用 will have been。

- id: 12
  type: choice
  sentence: Dad [will have been working] for twelve hours by eight tonight.
  subject: Dad
  person: he
  verb: work
  distractors: [will been working, will be been working]
  reason:
    en: We count up to eight tonight. Put “have” between “will” and “been”.
    zh: 計算到今晚八時為止；will 和 been 中間加 have。

- id: 13
  type: choice
  sentence: By sunset, Grandpa [will have been fishing] for nine hours.
  subject: Grandpa
  person: he
  verb: fish
  distractors: [will has been fishing, will has been fish, will have been fish]
  reason:
    en: 'We count the hours up to sunset: “will have been fishing”.'
    zh: 計算到日落為止，用 will have been fishing。

- id: 14
  type: choice
  sentence: In one minute, I [will have been standing] here for an hour.
  subject: I
  person: I
  verb: stand
  distractors: [am have been standing, will have being standing]
  reason:
    en: “In one minute” looks ahead, so start with “will”.
    zh: In one minute 指將來，要用 will 開頭。

- id: 15
  type: choice
  sentence: The frogs [will have been singing] all night by sunrise.
  subject: The frogs
  person: they
  verb: sing
  distractors: [will have singing, will having been singing]
  reason:
    en: 'It goes on until sunrise: “will have been singing”.'
    zh: 一直唱到日出，用 will have been singing。

- id: 16
  type: choice
  sentence: By Friday, Tom [will have been building] his robot for a month.
  subject: Tom
  person: he
  verb: build
  distractors: [will having been building, will have being building]
  reason:
    en: We count up to Friday. After “will have been”, use “building”.
    zh: 計算到星期五為止；been 後面用 building。

- id: 17
  type: choice
  sentence: Next year, we [will have been living] here for ten years.
  subject: we
  person: we
  verb: live
  distractors: [had been living, will had been living]
  reason:
    en: “Next year” is in the future, so use “will have been”.
    zh: Next year 是將來，用 will have been。

- id: 18
  type: choice
  sentence: By three, Hop [will have been jumping] for half an hour.
  subject: Hop
  person: he
  verb: jump
  distractors: [will been jumping, will have being jumping]
  reason:
    en: 'We count the time up to three: “will have been jumping”.'
    zh: 計算到三時為止，用 will have been jumping。

- id: 19
  type: blank
  sentence: By four, Mia [will have been drawing] for three hours.
  subject: Mia
  person: he
  verb: draw
  distractors: [will has been drawing, will has been draw]
  reason:
    en: After “will”, use “have”, even for Mia. Then add “been drawing”.
    zh: will 後面用 have，再加 been drawing。

- id: 20
  type: blank
  sentence: Soon, Mum [will have been talking] to Grandma for an hour.
  subject: Mum
  person: he
  verb: talk
  distractors: [will have been talk, will have being talking]
  reason:
    en: “Soon” looks ahead. After “will have been”, use “talking”.
    zh: Soon 指將來；been 後面用 talking。

- id: 21
  type: blank
  sentence: We [will have been cleaning] all weekend by Sunday night.
  subject: We
  person: we
  verb: clean
  distractors: [will been cleaning, will have being cleaning]
  reason:
    en: 'It goes on until Sunday night: “will have been cleaning”.'
    zh: 一直打掃到星期日晚；been 後面用 cleaning。

- id: 22
  type: blank
  sentence: By midnight, our plane [will have been flying] for eleven hours.
  subject: our plane
  person: he
  verb: fly
  distractors: [will have flying, will have being flying]
  reason:
    en: Put “been” between “will have” and “flying”.
    zh: will have 和 flying 中間要加 been。

- id: 23
  type: blank
  sentence: Tomorrow, I [will have been feeding] Amy's fish for two weeks.
  subject: I
  person: I
  verb: feed
  distractors: [had been feeding, will had been feeding]
  reason:
    en: “Tomorrow” is in the future, so use “will have been”.
    zh: Tomorrow 是將來，用 will have been。

- id: 24
  type: blank
  sentence: The panda [will have been eating] for six hours by noon.
  subject: The panda
  person: he
  verb: eat
  distractors: [will have been eat, will has been eat]
  reason:
    en: We count up to noon. After “will have been”, use “eating”.
    zh: 計算到中午為止；been 後面用 eating。

- id: 25
  type: blank
  sentence: By summer, my beans [will have been growing] for three months.
  subject: my beans
  person: they
  verb: grow
  distractors: [have will been growing, will have being growing]
  reason:
    en: The order is “will”, “have”, “been”, and then “growing”.
    zh: 次序是 will、have、been，最後 growing。

- id: 26
  type: blank
  sentence: At nine, you [will have been watching] cartoons for two hours.
  subject: you
  person: you
  verb: watch
  distractors: [will been watching, are have been watching]
  reason:
    en: We count the hours up to nine. Start with “will have been”.
    zh: 計算到九時為止，先用 will have been。

- id: 27
  type: blank
  sentence: The candle [will have been burning] all evening by bedtime.
  subject: The candle
  person: he
  verb: burn
  distractors: [will has been burning, will has burning]
  reason:
    en: It goes on until bedtime. After “will”, use “have been burning”.
    zh: 一直燒到睡覺時；will 後面用 have been。

- id: 28
  type: blank
  sentence: By Easter, Ben [will have been helping] Grandpa for a year.
  subject: Ben
  person: he
  verb: help
  distractors: [will having been helping, will be have been helping]
  reason:
    en: We count up to Easter. After “will have been”, use “helping”.
    zh: 計算到復活節為止；been 後面用 helping。

- id: 29
  type: blank
  sentence: They [will have been climbing] for five hours by lunchtime.
  subject: They
  person: they
  verb: climb
  distractors: [will have climbing, will have being climbing]
  reason:
    en: Put “been” between “will have” and “climbing”.
    zh: will have 和 climbing 中間要加 been。

- id: 30
  type: blank
  sentence: By tonight, the wind [will have been blowing] for two days.
  subject: the wind
  person: he
  verb: blow
  distractors: [will has been blowing, will having been blowing]
  reason:
    en: 'We count the days up to tonight: “will have been blowing”.'
    zh: 計算到今晚為止，用 will have been blowing。
