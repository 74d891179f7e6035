- id: 1
  type: choice
  sentence: Ben's hair was wet because he [had been swimming].
  subject: he
  person: he
  verb: swim
  distractors: [had been swiming, was been swiming]
  reason:
    en: 'Use “had been”. Double the m in “swim”: “swimming”.'
    zh: 用 had been；swim 要重複 m，再加 ing。

- id: 2
  type: choice
  sentence: How long [had you been waiting] when the tram came?
  subject: you
  person: you
  verb: wait
  form: question
  distractors: [you had been waiting, you have been waiting, have you been waiting]
  reason:
    en: “When the tram came” is past, so use “had”. It goes before “you”.
    zh: 電車來到是過去的事；had 放在 you 前面。

- id: 3
  type: choice
  sentence: Tom [had not been listening], so he took the wrong book.
  subject: Tom
  person: he
  verb: listen
  form: negative
  distractors: [did not been listening, had not been listen]
  reason:
    en: Use “had not been”, and then “listening”.
    zh: 先用 had not been，再加 listening。

- id: 4
  type: choice
  sentence: '[Had the puppy been chewing] the sofa before you came in?'
  subject: the puppy
  person: he
  verb: chew
  form: question
  distractors: [Was the puppy been chewing, Was the puppy been chew]
  reason:
    en: Start with “Had”, then add “been chewing”.
    zh: 問句用 Had 開頭，再加 been chewing。

- id: 5
  type: choice
  sentence: Mia [had been dancing] for hours when the music stopped.
  subject: Mia
  person: he
  verb: dance
  distractors: [had been danceing, has been danceing]
  reason:
    en: 'It went on until the music stopped. Drop the e: “dancing”.'
    zh: 音樂停之前一直在跳；dance 要去掉 e。

- id: 6
  type: choice
  sentence: We [hadn't been driving] long when Amy felt sick.
  subject: We
  person: we
  verb: drive
  form: negative
  distractors: [haven't been driving, weren't been driving]
  reason:
    en: “When Amy felt sick” is in the past, so use “hadn't been”.
    zh: Amy 不舒服是過去的事，用 hadn't been。

- id: 7
  type: choice
  sentence: What [had the boys been doing] before the vase fell?
  subject: the boys
  person: they
  verb: do
  form: question
  distractors: [had the boys been do, did the boys been do]
  reason:
    en: Put “had” before “the boys”, then add “been doing”.
    zh: 把 had 放在 the boys 前面，再加 been doing。

- id: 8
  type: choice
  sentence: The sofa was warm. The cat [had been lying] on it.
  subject: The cat
  person: he
  verb: lie
  distractors: [had been lieing, had lieing]
  reason:
    en: 'Use “had been”. The ie in “lie” changes to y: “lying”.'
    zh: 用 had been；lie 的 ie 變成 y，再加 ing。

- id: 9
  type: choice
  sentence: The clock [had not been working], so we were all late.
  subject: The clock
  person: he
  verb: work
  form: negative
  distractors: [not had been working, had not working]
  reason:
    en: Put “not” after “had”, then add “been working”.
    zh: not 放在 had 後面，再加 been working。

- id: 10
  type: choice
  sentence: '[Had Amy been crying] before you saw her yesterday?'
  subject: Amy
  person: he
  verb: cry
  form: question
  distractors: [Has Amy been crying, Has Amy been criing, Had Amy been criing]
  reason:
    en: '“Yesterday” is past, so use “Had”. “Cry” keeps its y: “crying”.'
    zh: yesterday 是過去，用 Had；cry 保留 y。

- id: 11
  type: choice
  sentence: Our team [had been winning] until the last minute.
  subject: Our team
  person: he
  verb: win
  distractors: [had been wining, had being wining]
  reason:
    en: 'Use “had been”. Double the n in “win”: “winning”.'
    zh: 用 had been；win 要重複 n，再加 ing。

- id: 12
  type: choice
  sentence: I [hadn't been feeling] well, so Mum kept me home.
  subject: I
  person: I
  verb: feel
  form: negative
  distractors: [didn't been feeling, hadn't feeling]
  reason:
    en: Put “been” between “hadn't” and “feeling”.
    zh: hadn't 和 feeling 中間要加 been。

- id: 13
  type: choice
  sentence: Where [had the hamster been hiding] before you found it?
  subject: the hamster
  person: he
  verb: hide
  form: question
  distractors: [has the hamster been hideing, had the hamster been hideing]
  reason:
    en: 'It hid before you found it, so use “had”. Drop the e: “hiding”.'
    zh: 找到之前一直躲着，用 had；hide 去掉 e。

- id: 14
  type: choice
  sentence: Grandma [had been sitting] there for ages when the nurse came.
  subject: Grandma
  person: he
  verb: sit
  distractors: [has been sitting, has been siting]
  reason:
    en: It went on before the nurse came, so use “had”. Double the t.
    zh: 護士來之前一直坐着，用 had；sit 重複 t。

- id: 15
  type: choice
  sentence: They [had not been using] the map, so they got lost.
  subject: They
  person: they
  verb: use
  form: negative
  distractors: [had not been useing, were not been useing]
  reason:
    en: 'Use “had not been”. Drop the e in “use”: “using”.'
    zh: 用 had not been；use 去掉 e，再加 ing。

- id: 16
  type: choice
  sentence: '[Had it been raining] before the match began?'
  subject: it
  person: he
  verb: rain
  form: question
  distractors: [Had it raining, Did it been raining]
  reason:
    en: Start with “Had”, and put “been” before “raining”.
    zh: 問句用 Had 開頭；raining 前面要有 been。

- id: 17
  type: blank
  sentence: Dad was puffing because he [had been running] for the bus.
  subject: he
  person: he
  verb: run
  reason:
    en: 'Use “had been”. Double the n in “run”: “running”.'
    zh: 用 had been；run 要重複 n，再加 ing。

- id: 18
  type: blank
  sentence: Amy [had not been wearing] her hat, so her nose turned pink.
  subject: Amy
  person: he
  verb: wear
  form: negative
  reason:
    en: Use “had not been”, and then “wearing”.
    zh: 先用 had not been，再加 wearing。

- id: 19
  type: blank
  sentence: '[Had you been studying] for long when Dad called?'
  subject: you
  person: you
  verb: study
  form: question
  reason:
    en: 'Put “Had” before “you”. “Study” keeps its y: “been studying”.'
    zh: Had 放在 you 前面；study 保留 y，再加 ing。

- id: 20
  type: blank
  sentence: Mum [had been baking] all morning when the oven broke.
  subject: Mum
  person: he
  verb: bake
  reason:
    en: 'Use “had been”. Drop the e in “bake”: “baking”.'
    zh: 用 had been；bake 要去掉 e，再加 ing。

- id: 21
  type: blank
  sentence: We [hadn't been skating] long when Ben fell over.
  subject: We
  person: we
  verb: skate
  form: negative
  reason:
    en: 'Use “hadn''t been”. Drop the e in “skate”: “skating”.'
    zh: 用 hadn't been；skate 去掉 e，再加 ing。

- id: 22
  type: blank
  sentence: How long [had the tap been dripping] before Dad fixed it?
  subject: the tap
  person: he
  verb: drip
  form: question
  reason:
    en: 'Put “had” before “the tap”. Double the p in “drip”: “dripping”.'
    zh: had 放在 the tap 前面；drip 要重複 p。

- id: 23
  type: blank
  sentence: My hands were sore because I [had been clapping] so hard.
  subject: I
  person: I
  verb: clap
  reason:
    en: 'Use “had been”. Double the p in “clap”: “clapping”.'
    zh: 用 had been；clap 要重複 p，再加 ing。

- id: 24
  type: blank
  sentence: The turtle [had not been eating], so we called the vet.
  subject: The turtle
  person: he
  verb: eat
  form: negative
  reason:
    en: Use “had not been”, and then “eating”.
    zh: 先用 had not been，再加 eating。

- id: 25
  type: blank
  sentence: '[Had they been riding] for long when the storm came?'
  subject: they
  person: they
  verb: ride
  form: question
  reason:
    en: 'Put “Had” before “they”. Drop the e in “ride”: “been riding”.'
    zh: Had 放在 they 前面；ride 去掉 e，再加 ing。

- id: 26
  type: blank
  sentence: Tom [had been tying] balloons for hours when the guests came.
  subject: Tom
  person: he
  verb: tie
  reason:
    en: 'Use “had been”. The ie in “tie” changes to y: “tying”.'
    zh: 用 had been；tie 的 ie 變成 y，再加 ing。

- id: 27
  type: blank
  sentence: Ben [hadn't been brushing] his teeth, and the dentist knew!
  subject: Ben
  person: he
  verb: brush
  form: negative
  reason:
    en: Use “hadn't been”, and then “brushing”.
    zh: 先用 hadn't been，再加 brushing。

- id: 28
  type: blank
  sentence: Mia's cheeks ached. [Had she been smiling] all day?
  subject: she
  person: he
  verb: smile
  form: question
  reason:
    en: 'Put “Had” before “she”. Drop the e in “smile”: “been smiling”.'
    zh: Had 放在 she 前面；smile 去掉 e，再加 ing。

- id: 29
  type: blank
  sentence: The girls [had been writing] for an hour when school ended.
  subject: The girls
  person: they
  verb: write
  reason:
    en: 'Use “had been”. Drop the e in “write”: “writing”.'
    zh: 用 had been；write 要去掉 e，再加 ing。

- id: 30
  type: blank
  sentence: '[Had Grandpa been napping] before you knocked?'
  subject: Grandpa
  person: he
  verb: nap
  form: question
  reason:
    en: 'Put “Had” before Grandpa. Double the p in “nap”: “been napping”.'
    zh: Had 放在 Grandpa 前面；nap 要重複 p。
