- id: 1
  type: choice
  sentence: When the bus finally came, we [had been shivering] for forty minutes.
  subject: we
  person: we
  verb: shiver
  distractors: [have been shivering, will be shivering]
  reason:
    en: 'It went on until the bus came, in the past: “had been shivering”.'
    zh: 巴士來之前一直發抖，用 had been shivering。

- id: 2
  type: choice
  sentence: By the end of the party, Tom [had burst] exactly seven balloons.
  subject: Tom
  person: he
  verb: burst
  tense: pastPerfect
  distractors: [had been bursting, has been bursting]
  reason:
    en: “Exactly seven” counts what was done, so use “had burst”.
    zh: exactly seven 是已弄破的數量，用 had burst。

- id: 3
  type: choice
  sentence: Amy's fingers were sticky last night because she [had been making] sweet dumplings.
  subject: she
  person: he
  verb: make
  distractors: [was been making, will be making]
  reason:
    en: 'The making came first and left her fingers sticky: “had been making”.'
    zh: 之前一直在做湯圓，手指才會黏，用 had been making。

- id: 4
  type: choice
  sentence: Yesterday Dad found his phone in the fridge. He [had been searching] since Monday!
  subject: He
  person: he
  verb: search
  distractors: [is searching, will have searched]
  reason:
    en: 'He searched from Monday until yesterday: “had been searching”.'
    zh: 從星期一找到昨天，用 had been searching。

- id: 5
  type: choice
  sentence: Look outside! It [has been pouring] since breakfast, and it still won't stop.
  subject: It
  person: he
  verb: pour
  tense: presentPerfectContinuous
  distractors: [had been pouring, had been pour]
  reason:
    en: '“It still won''t stop” shows it goes on now: “has been pouring”.'
    zh: 到現在還未停，用 has been pouring。

- id: 6
  type: choice
  sentence: The panda [had been climbing] for ten minutes when it slipped and rolled down.
  subject: The panda
  person: he
  verb: climb
  distractors: [has been climbing, is climbing]
  reason:
    en: 'The climbing went on before it slipped: “had been climbing”.'
    zh: 滑倒之前一直在爬，用 had been climbing。

- id: 7
  type: choice
  sentence: How long [had Grandpa been driving] a taxi before he stopped work last year?
  subject: Grandpa
  person: he
  verb: drive
  form: question
  distractors: [has Grandpa been driving, will Grandpa be driving]
  reason:
    en: The driving ended last year, so use “had”, not “has” or “will”.
    zh: 去年已不再駕駛，所以用 had。

- id: 8
  type: choice
  sentence: Mia was sad to lose her teddy. She [had owned] it for years.
  subject: She
  person: he
  verb: own
  tense: pastPerfect
  distractors: [had been owning, was owning]
  reason:
    en: Owning is not an action, so say “had owned”.
    zh: own（擁有）不是動作，用 had owned。

- id: 9
  type: choice
  sentence: Miss Lee was pleased last Friday because we [had been trying] so hard all term.
  subject: we
  person: we
  verb: try
  distractors: [are trying, will have been trying]
  reason:
    en: 'The trying went on before last Friday: “had been trying”.'
    zh: 上星期五之前一直努力，用 had been trying。

- id: 10
  type: choice
  sentence: We finally caught the mouse that night. It [had been stealing] our rice for weeks.
  subject: It
  person: he
  verb: steal
  distractors: [has been stolen, had been stolen]
  reason:
    en: 'The mouse kept stealing until we caught it: “had been stealing”.'
    zh: 被捉到之前一直在偷，用 had been stealing。

- id: 11
  type: choice
  sentence: Ben missed his stop yesterday because he [had not been looking] out of the window.
  subject: he
  person: he
  verb: look
  form: negative
  distractors: [is not looking, will not have been looking]
  reason:
    en: This was going on before he missed his stop yesterday, so use “had”.
    zh: 昨天坐過站之前，他一直沒看窗外，所以用 had。

- id: 12
  type: choice
  sentence: Shh! Mum [is talking] to the doctor right now, so please whisper.
  subject: Mum
  person: he
  verb: talk
  tense: presentContinuous
  distractors: [had been talking, had talked]
  reason:
    en: “Right now” means it is happening now, so use “is talking”.
    zh: right now 表示正在發生，用 is talking。

- id: 13
  type: choice
  sentence: When the fireworks began, the crowds [had been gathering] for hours.
  subject: the crowds
  person: they
  verb: gather
  distractors: [have been gathering, will be gathering]
  reason:
    en: 'It went on before the fireworks began: “had been gathering”.'
    zh: 放煙花前人們一直在聚集，用 had been gathering。

- id: 14
  type: choice
  sentence: I [had been calling] Tom the wrong name for weeks before he told me.
  subject: I
  person: I
  verb: call
  distractors: [have been calling, am calling, will call]
  reason:
    en: 'The calling went on before Tom told me: “had been calling”.'
    zh: 他告訴我之前一直叫錯，用 had been calling。

- id: 15
  type: choice
  sentence: The beach was covered in holes that evening. The children [had been hunting] for crabs.
  subject: The children
  person: they
  verb: hunt
  distractors: [will be hunting, has been hunting]
  reason:
    en: 'The hunting came first and left the holes: “had been hunting”.'
    zh: 之前一直在找螃蟹，才留下洞，用 had been hunting。

- id: 16
  type: choice
  sentence: When the lift doors opened, we [had been shouting] for help since three.
  subject: we
  person: we
  verb: shout
  distractors: [have been shouting, have been shouted]
  reason:
    en: 'We shouted from three until the doors opened: “had been shouting”.'
    zh: 從三時喊到門打開，用 had been shouting。

- id: 17
  type: blank
  sentence: Mia [had been growing] her hair for years before she cut it last May.
  subject: Mia
  person: he
  verb: grow
  contrast: presentPerfectContinuous
  reason:
    en: 'The growing went on until last May: “had been growing”.'
    zh: 頭髮一直留到五月才剪，用 had been growing。

- id: 18
  type: blank
  sentence: My feet hurt, Mum. We [have been shopping] since ten, and you are still not finished!
  subject: We
  person: we
  verb: shop
  tense: presentPerfectContinuous
  contrast: pastPerfectContinuous
  reason:
    en: '“You are still not finished” means up to now: “have been shopping”.'
    zh: 到現在還未買完，用 have been shopping。

- id: 19
  type: blank
  sentence: Grandma finally finished my jumper last winter. She [had been knitting] it since the summer.
  subject: She
  person: he
  verb: knit
  contrast: presentPerfectContinuous
  reason:
    en: 'The knitting went on until last winter: “had been knitting”.'
    zh: 從夏天一直織到去年冬天，用 had been knitting。

- id: 20
  type: blank
  sentence: The floor was wet last night because the twins [had been washing] the dog.
  subject: the twins
  person: they
  verb: wash
  contrast: presentContinuous
  reason:
    en: 'The washing came first and left the floor wet: “had been washing”.'
    zh: 之前一直替狗洗澡，地板才會濕，用 had been washing。

- id: 21
  type: blank
  sentence: Tom and Ben were old friends by then. They [had known] each other for six years.
  subject: They
  person: they
  verb: know
  tense: pastPerfect
  contrast: pastPerfectContinuous
  reason:
    en: Knowing someone is not an action, so say “had known”.
    zh: know（認識）不是動作，用 had known。

- id: 22
  type: blank
  sentence: Dad [had been pushing] the door for ages before he saw the pull sign.
  subject: Dad
  person: he
  verb: push
  contrast: futureContinuous
  reason:
    en: 'The pushing went on before he saw the sign: “had been pushing”.'
    zh: 看見指示前一直在推，用 had been pushing。

- id: 23
  type: blank
  sentence: How long [had you been hiking] when you saw the wild pig last Sunday?
  subject: you
  person: you
  verb: hike
  form: question
  contrast: presentPerfectContinuous
  reason:
    en: The hiking went on before you saw the pig last Sunday, so use “had”.
    zh: 問上星期日看見野豬前已走了多久，用 had。

- id: 24
  type: blank
  sentence: Amy opened the box. A second later, a toy frog [jumped] out.
  subject: a toy frog
  person: he
  verb: jump
  tense: pastSimple
  contrast: pastPerfectContinuous
  reason:
    en: “A second later” tells us what happened next, so use “jumped”.
    zh: A second later 說的是接着的事，用 jumped。

- id: 25
  type: blank
  sentence: Ben won yesterday's race easily because he [had been training] every day since Easter.
  subject: he
  person: he
  verb: train
  contrast: presentSimple
  reason:
    en: 'He trained from Easter until yesterday''s race: “had been training”.'
    zh: 從復活節練到昨天，用 had been training。

- id: 26
  type: blank
  sentence: The phone [had been ringing] for ages when Grandpa finally heard it.
  subject: The phone
  person: he
  verb: ring
  contrast: presentPerfect
  reason:
    en: 'The ringing went on before Grandpa heard it: “had been ringing”.'
    zh: 爺爺聽見之前一直在響，用 had been ringing。

- id: 27
  type: blank
  sentence: We [had not been sailing] for long when a pink dolphin swam past.
  subject: We
  person: we
  verb: sail
  form: negative
  contrast: presentPerfectContinuous
  reason:
    en: “Swam” shows this is a past story, so use “had not been sailing”.
    zh: 海豚游過是過去的事，用 had not been sailing。

- id: 28
  type: blank
  sentence: When the bell rang, Mia [had finished] all ten sums and put down her pencil.
  subject: Mia
  person: he
  verb: finish
  tense: pastPerfect
  contrast: pastPerfectContinuous
  reason:
    en: “All ten sums” counts what was done, so use “had finished”.
    zh: all ten sums 是已完成的數量，用 had finished。

- id: 29
  type: blank
  sentence: The moon came out at last. It [had been hiding] behind the clouds all evening.
  subject: It
  person: he
  verb: hide
  contrast: futurePerfect
  reason:
    en: 'The hiding went on before the moon came out: “had been hiding”.'
    zh: 月亮出來前一直躲着，用 had been hiding。

- id: 30
  type: blank
  sentence: The cat [had been sleeping] in my bag until I moved it last night.
  subject: The cat
  person: he
  verb: sleep
  contrast: presentPerfectContinuous
  reason:
    en: The sleeping ended last night, so use “had been sleeping”.
    zh: 一直睡到昨晚被移開，用 had been sleeping。
