- id: 1
  type: choice
  sentence: The film [had started] before we sat down.
  subject: The film
  person: he
  verb: start
  distractors: [has started, has starting]
  reason:
    en: 'The film started first, before we sat down: “had started”.'
    zh: 電影在我們坐下前先開始，用 had started。

- id: 2
  type: choice
  sentence: I [had washed] my hands before lunch came.
  subject: I
  person: I
  verb: wash
  distractors: [had washing, was wash]
  reason:
    en: Washing came before lunch. After “had”, use “washed”.
    zh: 先洗手，午餐才來；had 後面用 washed。

- id: 3
  type: choice
  sentence: When Dad got home, we [had finished] dinner.
  subject: we
  person: we
  verb: finish
  distractors: [have finished, have finish, had finish]
  reason:
    en: Dinner ended before Dad got home, so use “had finished”.
    zh: 爸爸回家前，我們已吃完晚飯，用 had finished。

- id: 4
  type: choice
  sentence: The shop [had closed] before Mum got there.
  subject: The shop
  person: he
  verb: close
  distractors: [has close, had close]
  reason:
    en: The shop closed first. After “had”, use “closed”.
    zh: 商店先關門；had 後面用 closed。

- id: 5
  type: choice
  sentence: Ben was sad. His balloon [had popped].
  subject: His balloon
  person: he
  verb: pop
  distractors: [had popping, was pop]
  reason:
    en: 'The balloon popped before Ben felt sad: “had popped”.'
    zh: 氣球先破了，Ben 才傷心，用 had popped。

- id: 6
  type: choice
  sentence: Amy [had packed] her bag before she slept.
  subject: Amy
  person: he
  verb: pack
  distractors: [have packed, have packing]
  reason:
    en: Amy packed first and slept later, so use “had packed”.
    zh: Amy 先收拾，後睡覺，用 had packed。

- id: 7
  type: choice
  sentence: By noon yesterday, the snowman [had melted].
  subject: the snowman
  person: he
  verb: melt
  distractors: [has melted, has melt, had melt]
  reason:
    en: '“By noon yesterday” means before a past time: “had melted”.'
    zh: 雪人在昨天中午之前已融化，用 had melted。

- id: 8
  type: choice
  sentence: We went out after the rain [had stopped].
  subject: the rain
  person: he
  verb: stop
  distractors: [has stopping, had stopping]
  reason:
    en: The rain stopped before we went out. After “had”, use “stopped”.
    zh: 雨先停，我們才外出；had 後面用 stopped。

- id: 9
  type: choice
  sentence: Grandma [had cooked] rice before we arrived.
  subject: Grandma
  person: he
  verb: cook
  distractors: [is cooked, was cook]
  reason:
    en: 'Grandma cooked first, before we arrived: “had cooked”.'
    zh: 奶奶在我們到達前已煮好飯，用 had cooked。

- id: 10
  type: choice
  sentence: Tom smiled because he [had passed] the test.
  subject: he
  person: he
  verb: pass
  distractors: [have passed, have passing]
  reason:
    en: Tom passed first and smiled later, so use “had passed”.
    zh: Tom 先通過測驗，後來才笑，用 had passed。

- id: 11
  type: choice
  sentence: The cat [had jumped] out before I looked.
  subject: The cat
  person: he
  verb: jump
  distractors: [had jumping, was jump]
  reason:
    en: The cat jumped before I looked. After “had”, use “jumped”.
    zh: 貓在我看之前已跳出；had 後面用 jumped。

- id: 12
  type: choice
  sentence: When I woke up, Mum [had gone] out.
  subject: Mum
  person: he
  verb: go
  distractors: [had goed, has goed]
  reason:
    en: Mum went out before I woke up. “Go” changes to “gone”.
    zh: 我醒來前媽媽已外出；go 要變成 gone。

- id: 13
  type: choice
  sentence: They [had climbed] the hill before it rained.
  subject: They
  person: they
  verb: climb
  distractors: [has climbed, are climbing]
  reason:
    en: 'They climbed first, before it rained: “had climbed”.'
    zh: 下雨前他們已爬上山，用 had climbed。

- id: 14
  type: choice
  sentence: The floor was wet. Dad [had mopped] it.
  subject: Dad
  person: he
  verb: mop
  distractors: [had mopping, did mopped]
  reason:
    en: 'Dad mopped first, and then the floor was wet: “had mopped”.'
    zh: 爸爸先拖了地，所以地是濕的，用 had mopped。

- id: 15
  type: choice
  sentence: Mia [had saved] fifty dollars by last Christmas.
  subject: Mia
  person: he
  verb: save
  distractors: [has saved, has saving]
  reason:
    en: '“By last Christmas” means before a past time: “had saved”.'
    zh: Mia 在上個聖誕節前已儲了五十元，用 had saved。

- id: 16
  type: choice
  sentence: I saw that someone [had opened] my present!
  subject: someone
  person: he
  verb: open
  distractors: [had opens, have opens]
  reason:
    en: Someone opened it before I saw it. After “had”, use “opened”.
    zh: 我看見之前已有人打開；had 後面用 opened。

- id: 17
  type: choice
  sentence: Our plane [had landed] before the storm came.
  subject: Our plane
  person: he
  verb: land
  distractors: [have landed, was land]
  reason:
    en: 'The plane landed first, before the storm: “had landed”.'
    zh: 飛機在風暴來之前已降落，用 had landed。

- id: 18
  type: choice
  sentence: Hop was full. He [had eaten] ten carrots.
  subject: He
  person: he
  verb: eat
  distractors: [had eated, was eated]
  reason:
    en: Hop ate first and felt full later. “Eat” changes to “eaten”.
    zh: Hop 先吃了紅蘿蔔，所以飽了；eat 要變成 eaten。

- id: 19
  type: blank
  sentence: We [had cleaned] the room before Grandma came.
  subject: We
  person: we
  verb: clean
  distractors: [have cleaned, had clean]
  reason:
    en: 'We cleaned first, before Grandma came: “had cleaned”.'
    zh: 奶奶來之前，我們已打掃好，用 had cleaned。

- id: 20
  type: blank
  sentence: When Ben arrived, the game [had ended].
  subject: the game
  person: he
  verb: end
  distractors: [has ended, has end]
  reason:
    en: The game ended before Ben arrived, so use “had ended”.
    zh: Ben 到達前比賽已結束，用 had ended。

- id: 21
  type: blank
  sentence: Amy [had brushed] her teeth before bedtime.
  subject: Amy
  person: he
  verb: brush
  distractors: [had brush, was brush]
  reason:
    en: Brushing came before bedtime. After “had”, use “brushed”.
    zh: 睡前已刷好牙；had 後面用 brushed。

- id: 22
  type: blank
  sentence: The bowl was empty. Tom [had licked] it clean!
  subject: Tom
  person: he
  verb: lick
  distractors: [have licked, have licking]
  reason:
    en: 'Tom licked it first, and then it was empty: “had licked”.'
    zh: Tom 先把碗舔乾淨，所以碗空了，用 had licked。

- id: 23
  type: blank
  sentence: I [had called] twice before Grandpa answered.
  subject: I
  person: I
  verb: call
  distractors: [had calling, am called]
  reason:
    en: 'I called first, and Grandpa answered later: “had called”.'
    zh: 我先打了兩次電話，爺爺才接聽，用 had called。

- id: 24
  type: blank
  sentence: By last Friday, the tadpoles [had turned] into frogs.
  subject: the tadpoles
  person: they
  verb: turn
  distractors: [have turned, have turn]
  reason:
    en: '“By last Friday” means before a past time: “had turned”.'
    zh: 蝌蚪在上星期五之前已變成青蛙，用 had turned。

- id: 25
  type: blank
  sentence: We played after we [had done] our homework.
  subject: we
  person: we
  verb: do
  distractors: [had did, have did]
  reason:
    en: 'Homework came first. “Do” is special: “do, did, done”.'
    zh: 先做功課，後玩耍；do 要變成 done。

- id: 26
  type: blank
  sentence: Miss Lee [had locked] the door before she left.
  subject: Miss Lee
  person: he
  verb: lock
  distractors: [has locked, was lock]
  reason:
    en: 'She locked the door first and left later: “had locked”.'
    zh: 她先鎖門，後離開，用 had locked。

- id: 27
  type: blank
  sentence: Mia was late. She [had missed] the bus.
  subject: She
  person: he
  verb: miss
  distractors: [had miss, was miss]
  reason:
    en: 'Mia missed the bus first, so she was late: “had missed”.'
    zh: Mia 先錯過了巴士，所以遲到，用 had missed。

- id: 28
  type: blank
  sentence: The guests [had arrived] before the cake was ready.
  subject: The guests
  person: they
  verb: arrive
  distractors: [have arrived, have arriving]
  reason:
    en: 'The guests came before the cake was ready: “had arrived”.'
    zh: 蛋糕做好前客人已到，用 had arrived。

- id: 29
  type: blank
  sentence: I knew the story. I [had heard] it before.
  subject: I
  person: I
  verb: hear
  distractors: [had heared, was heared]
  reason:
    en: I heard it first, so I knew it. “Hear” changes to “heard”.
    zh: 之前聽過，所以知道；hear 要變成 heard。

- id: 30
  type: blank
  sentence: Dad laughed. The baby [had painted] her nose!
  subject: The baby
  person: he
  verb: paint
  distractors: [had paint, have painted]
  reason:
    en: 'The baby painted first, and Dad laughed later: “had painted”.'
    zh: 寶寶先塗了鼻子，爸爸才笑，用 had painted。
