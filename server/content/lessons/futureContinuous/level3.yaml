- id: 1
  type: choice
  sentence: "Please don't phone at seven tomorrow evening because we [will be having] dinner then."
  subject: we
  person: we
  verb: have
  distractors:
    - were having
    - will having
    - will be have
  reason:
    en: "Dinner will be going on “at seven tomorrow”: “will be having”."
    zh: "明晚七時正在吃飯，用 will be having。"

- id: 2
  type: blank
  sentence: "Just think! This time next week, you [will be building] sandcastles in Thailand."
  subject: you
  person: you
  verb: build
  contrast: pastContinuous
  reason:
    en: "“This time next week” is after now, so say “will be building”."
    zh: "下星期這個時候是將來，用將來進行式。"

- id: 3
  type: choice
  sentence: "The test results come out tomorrow, so we [will know] our marks by lunchtime."
  subject: we
  person: we
  verb: know
  tense: futureSimple
  distractors:
    - will be knowing
    - knew
    - will knowing
  reason:
    en: "Knowing is not an action we can watch, so say “will know”."
    zh: "know 不用進行式，所以用 will know。"

- id: 4
  type: blank
  sentence: "Come in quietly tonight because the baby [will be sleeping] when you get back."
  subject: the baby
  person: he
  verb: sleep
  contrast: pastSimple
  reason:
    en: "She will be in the middle of her sleep then: “will be sleeping”."
    zh: "你回來時寶寶正在睡覺，用將來進行式。"

- id: 5
  type: choice
  sentence: "When you come out of the station tomorrow, your aunt [will be waiting] by the gate."
  subject: your aunt
  person: he
  verb: wait
  distractors:
    - was waiting
    - will waiting
    - will is waiting
  reason:
    en: "She will already be there “tomorrow”, so say “will be waiting”."
    zh: "明天你出站時她正在等候，用將來進行式。"

- id: 6
  type: blank
  sentence: "I didn't hear your knock last night because I [was drying] my hair."
  subject: I
  person: I
  verb: dry
  tense: pastContinuous
  contrast: futureContinuous
  reason:
    en: "It was going on “last night”, so say “was drying”."
    zh: "昨晚那時正在吹頭髮，用 was drying。"

- id: 7
  type: choice
  sentence: "You can borrow my bike tomorrow afternoon because I [won't be using] it then."
  subject: I
  person: I
  verb: use
  form: negative
  distractors:
    - won't be use
    - won't using
    - don't be using
  reason:
    en: "“Tomorrow afternoon” is after now, so say “won't be using”."
    zh: "明天下午是將來，用 won't be using。"

- id: 8
  type: blank
  sentence: "While we are at school tomorrow, Grandma [will be making] turnip cakes at home."
  subject: Grandma
  person: he
  verb: make
  contrast: pastSimple
  reason:
    en: "It goes on “while we are at school tomorrow”: “will be making”."
    zh: "明天我們上學期間她在做蘿蔔糕，用將來進行式。"

- id: 9
  type: choice
  sentence: "Mia loves the stars. Twenty years from now, maybe she [will be working] in space."
  subject: she
  person: he
  verb: work
  distractors:
    - was working
    - will working
    - will be work
  reason:
    en: "“Twenty years from now” is the future: “will be working”."
    zh: "二十年後是將來，用 will be working。"

- id: 10
  type: choice
  sentence: "We will be waiting at the pier when your ferry [arrives] tomorrow."
  subject: your ferry
  person: he
  verb: arrive
  tense: presentSimple
  distractors:
    - will be arriving
    - arrived
    - arrive
  reason:
    en: "After this “when”, use the Present Simple for the future: “arrives”."
    zh: "這裏 when 後面用簡單現在式表示將來。"

- id: 11
  type: blank
  sentence: "[Will you be studying] at four tomorrow, or can I come and play?"
  subject: you
  person: you
  verb: study
  form: question
  contrast: pastSimple
  reason:
    en: "We are asking about “four tomorrow”: “Will you be studying”."
    zh: "問明天四時正在做的事，用將來進行式。"

- id: 12
  type: choice
  sentence: "Bring your earplugs tomorrow! My brother [will be practising] the trumpet all afternoon."
  subject: My brother
  person: he
  verb: practise
  distractors:
    - will practising
    - will be practises
    - has practising
  reason:
    en: "It goes on all afternoon “tomorrow”: “will be practising”."
    zh: "明天整個下午都在練習，用將來進行式。"

- id: 13
  type: blank
  sentence: "When I give you this book tomorrow, it [will belong] to you forever."
  subject: it
  person: he
  verb: belong
  tense: futureSimple
  contrast: futureContinuous
  reason:
    en: "“Belong” is not an action we can watch, so say “will belong”."
    zh: "belong 不用進行式，所以用 will belong。"

- id: 14
  type: choice
  sentence: "What [will the astronauts be doing] while we are asleep tonight, Miss Lee?"
  subject: the astronauts
  person: they
  verb: do
  form: question
  distractors:
    - did the astronauts do
    - will the astronauts doing
    - the astronauts will be doing
  reason:
    en: "We are not asleep yet, so ask with “will” and “be doing”."
    zh: "問今晚我們睡覺期間的事，用將來進行式。"

- id: 15
  type: blank
  sentence: "We can't use the hall tomorrow morning because some men [will be mending] the roof then."
  subject: some men
  person: they
  verb: mend
  contrast: pastContinuous
  reason:
    en: "“Then” means tomorrow morning, so say “will be mending”."
    zh: "then 指明早，所以用 will be mending。"

- id: 16
  type: choice
  sentence: "This time yesterday, Ben [was sitting] in the dentist's chair with his mouth open."
  subject: Ben
  person: he
  verb: sit
  tense: pastContinuous
  distractors:
    - will be sitting
    - is sitting
    - were sitting
  reason:
    en: "“This time yesterday” is in the past, so say “was sitting”."
    zh: "昨天這個時候是過去，用 was sitting。"

- id: 17
  type: blank
  sentence: "It is cold today, but this time next month we [will be wearing] shorts."
  subject: we
  person: we
  verb: wear
  contrast: pastSimple
  reason:
    en: "“This time next month” is after now, so say “will be wearing”."
    zh: "下個月這個時候是將來，用將來進行式。"

- id: 18
  type: choice
  sentence: "Dad is on holiday next week, so he [won't be getting] up early every day."
  subject: he
  person: he
  verb: get
  form: negative
  distractors:
    - isn't get
    - won't getting
    - won't be geting
  reason:
    en: "It is “next week”. Use “won't be”, and double the t: “getting”."
    zh: "說的是下星期；get 要重複 t 再加 ing。"

- id: 19
  type: blank
  sentence: "Mia will be resting at home all next week because she [broke] her ankle yesterday."
  subject: she
  person: he
  verb: break
  tense: pastSimple
  contrast: futureContinuous
  reason:
    en: "The accident was “yesterday”, so say “broke”."
    zh: "受傷是昨天的事，所以用 broke。"

- id: 20
  type: choice
  sentence: "At midnight next New Year's Eve, everyone [will be counting] down by the harbour."
  subject: everyone
  person: he
  verb: count
  distractors:
    - was counting
    - will be counts
    - will counting
  reason:
    en: "It will be going on “next New Year's Eve”: “will be counting”."
    zh: "下一個除夕正在倒數，用 will be counting。"

- id: 21
  type: blank
  sentence: "Don't look for Amy at home at three tomorrow. She [will be skating] with her friends then."
  subject: She
  person: he
  verb: skate
  contrast: pastContinuous
  reason:
    en: "She will be in the middle of it “at three tomorrow”."
    zh: "明天三時她正在溜冰，用 will be skating。"

- id: 22
  type: choice
  sentence: "[Will the turtles be laying] their eggs when we visit the beach next month?"
  subject: the turtles
  person: they
  verb: lay
  form: question
  distractors:
    - Were the turtles laying
    - Will the turtles laying
    - Will be the turtles laying
  reason:
    en: "Our visit is “next month”, so ask with “Will” and “be laying”."
    zh: "下個月才去沙灘，用將來進行式發問。"

- id: 23
  type: blank
  sentence: "Grandpa's leg is still sore, so he [won't be jogging] with us tomorrow morning."
  subject: he
  person: he
  verb: jog
  form: negative
  contrast: pastContinuous
  reason:
    en: "“Tomorrow morning” is after now, so say “won't be jogging”."
    zh: "明早是將來，用 won't be jogging。"

- id: 24
  type: choice
  sentence: "Tom will be showing everyone his medal tomorrow. He [won] it last Saturday."
  subject: He
  person: he
  verb: win
  tense: pastSimple
  distractors:
    - will be winning
    - wins
    - will win
  reason:
    en: "He got the medal “last Saturday”, so say “won”."
    zh: "贏得獎牌是上星期六的事，用 won。"

- id: 25
  type: blank
  sentence: "Our plane leaves at nine tomorrow, so at ten we [will be flying] above the clouds."
  subject: we
  person: we
  verb: fly
  contrast: pastSimple
  reason:
    en: "We will be in the middle of our flight then: “will be flying”."
    zh: "明天十時正在飛行途中，用 will be flying。"

- id: 26
  type: choice
  sentence: "These caterpillars are hungry now, but in a month they [will be fluttering] around as butterflies."
  subject: they
  person: they
  verb: flutter
  distractors:
    - were fluttering
    - will fluttering
    - will be flutter
  reason:
    en: "“In a month” is after now, so say “will be fluttering”."
    zh: "一個月後是將來，用 will be fluttering。"

- id: 27
  type: blank
  sentence: "When I peeped into the kitchen last night, Mum and Dad [were wrapping] my present."
  subject: Mum and Dad
  person: they
  verb: wrap
  tense: pastContinuous
  contrast: futureContinuous
  reason:
    en: "It was going on “last night”, so say “were wrapping”."
    zh: "昨晚那時正在包禮物，用 were wrapping。"

- id: 28
  type: choice
  sentence: "While you are doing your dictation tomorrow, I [will be relaxing] on the sofa."
  subject: I
  person: I
  verb: relax
  distractors:
    - was relaxing
    - will am relaxing
    - will be relax
  reason:
    en: "Two things go on together “tomorrow”: “will be relaxing”."
    zh: "明天兩件事同時進行，用 will be relaxing。"

- id: 29
  type: blank
  sentence: "Where [will your family be living] this time next year, in Hong Kong or London?"
  subject: your family
  person: he
  verb: live
  form: question
  contrast: pastContinuous
  reason:
    en: "“This time next year” is after now, so ask with “will” and “be”."
    zh: "明年這個時候是將來，用將來進行式發問。"

- id: 30
  type: choice
  sentence: "Look for Mia on stage tomorrow. She [will be holding] a big yellow star."
  subject: She
  person: he
  verb: hold
  distractors:
    - will holding
    - will be held
    - will is holding
  reason:
    en: "This is what she will be doing “tomorrow”: “will be holding”."
    zh: "明天她在台上正拿着星星，用將來進行式。"
