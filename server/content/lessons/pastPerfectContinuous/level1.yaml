- id: 1
  type: choice
  sentence: We [had been walking] for an hour when we saw a cow.
  subject: We
  person: we
  verb: walk
  distractors: [have been walking, have been walk]
  reason:
    en: 'The walking went on before we saw the cow: “had been walking”.'
    zh: 看見牛之前一直在走，用 had been walking。

- id: 2
  type: choice
  sentence: Tom was wet because he [had been playing] in the rain.
  subject: he
  person: he
  verb: play
  distractors: [had been play, had being playing]
  reason:
    en: The playing came first and made Tom wet. After “had been”, use “playing”.
    zh: 之前一直在玩；had been 後面用 playing。

- id: 3
  type: choice
  sentence: The baby [had been crying] for ages before she fell asleep.
  subject: The baby
  person: he
  verb: cry
  distractors: [has been crying, was been crying]
  reason:
    en: 'The crying went on before she fell asleep: “had been crying”.'
    zh: 睡着之前一直在哭，用 had been crying。

- id: 4
  type: choice
  sentence: The kitchen smelled good. Grandma [had been cooking] all day.
  subject: Grandma
  person: he
  verb: cook
  distractors: [had cooking, had being cooking]
  reason:
    en: Put “been” between “had” and “cooking”.
    zh: had 和 cooking 中間要加 been。

- id: 5
  type: choice
  sentence: I [had been reading] for ten minutes when the phone rang.
  subject: I
  person: I
  verb: read
  distractors: [have been reading, have reading, had reading]
  reason:
    en: 'The reading went on before the phone rang: “had been reading”.'
    zh: 電話響之前一直在看，用 had been reading。

- id: 6
  type: choice
  sentence: Mia's hands were blue. She [had been painting] the sea.
  subject: She
  person: he
  verb: paint
  distractors: [had been paints, have been paints]
  reason:
    en: She was painting before that. After “had been”, use “painting”.
    zh: 之前一直在畫；had been 後面用 painting。

- id: 7
  type: choice
  sentence: It [had been raining] all morning before the sun came out.
  subject: It
  person: he
  verb: rain
  distractors: [is been raining, was been raining]
  reason:
    en: 'The rain went on before the sun came out: “had been raining”.'
    zh: 太陽出來前一直下雨，用 had been raining。

- id: 8
  type: choice
  sentence: Dad [had been sleeping] for hours when the cat woke him.
  subject: Dad
  person: he
  verb: sleep
  distractors: [has been sleeping, has been sleep]
  reason:
    en: 'The sleeping went on until the cat woke him: “had been sleeping”.'
    zh: 被貓弄醒前一直在睡，用 had been sleeping。

- id: 9
  type: choice
  sentence: My throat hurt because I [had been singing] all evening.
  subject: I
  person: I
  verb: sing
  distractors: [had been sing, was been sing]
  reason:
    en: The singing came first. After “had been”, use “singing”.
    zh: 之前一直在唱；had been 後面用 singing。

- id: 10
  type: choice
  sentence: They [had been waiting] since noon when the doors opened.
  subject: They
  person: they
  verb: wait
  distractors: [were been waiting, had being waiting]
  reason:
    en: 'They waited from noon until the doors opened: “had been waiting”.'
    zh: 從中午等到開門，用 had been waiting。

- id: 11
  type: choice
  sentence: Ben [had been looking] for ages before he found his sock.
  subject: Ben
  person: he
  verb: look
  distractors: [had looking, was been looking]
  reason:
    en: 'The looking went on before he found it: “had been looking”.'
    zh: 找到襪子之前一直在找，用 had been looking。

- id: 12
  type: choice
  sentence: The bed was messy. The twins [had been jumping] on it.
  subject: The twins
  person: they
  verb: jump
  distractors: [has been jumping, has been jump, had been jump]
  reason:
    en: 'The jumping came first and made the mess: “had been jumping”.'
    zh: 之前一直在跳，用 had been jumping。

- id: 13
  type: choice
  sentence: Amy [had been learning] piano for a year before she stopped.
  subject: Amy
  person: he
  verb: learn
  distractors: [has been learning, is been learning]
  reason:
    en: 'The learning went on before she stopped: “had been learning”.'
    zh: 停學之前一直在學，用 had been learning。

- id: 14
  type: choice
  sentence: Grandpa needed a rest. He [had been working] since six.
  subject: He
  person: he
  verb: work
  distractors: [had been works, have been works]
  reason:
    en: He worked from six until then. After “had been”, use “working”.
    zh: 從六時做到那時；had been 後面用 working。

- id: 15
  type: choice
  sentence: The dog [had been barking] for an hour when Mum came home.
  subject: The dog
  person: he
  verb: bark
  distractors: [has barking, had barking]
  reason:
    en: It went on before Mum came home. Put “been” between “had” and “barking”.
    zh: 媽媽回家前一直在吠；had 後面要加 been。

- id: 16
  type: choice
  sentence: You [had been talking] for ages before Miss Lee noticed.
  subject: You
  person: you
  verb: talk
  distractors: [have been talking, were been talking]
  reason:
    en: 'The talking went on before Miss Lee noticed: “had been talking”.'
    zh: 老師發現前一直在談，用 had been talking。

- id: 17
  type: choice
  sentence: The boys [had been fighting] over the robot before it broke.
  subject: The boys
  person: they
  verb: fight
  distractors: [had been fight, were been fight]
  reason:
    en: It went on before the robot broke. After “had been”, use “fighting”.
    zh: 弄壞之前一直在爭；had been 後面用 fighting。

- id: 18
  type: choice
  sentence: Hop's nose was orange. He [had been eating] carrot cake!
  subject: He
  person: he
  verb: eat
  distractors: [been had eating, had being eating]
  reason:
    en: “Had” comes first, then “been”, then “eating”.
    zh: 次序是先 had，再 been，最後 eating。

- id: 19
  type: blank
  sentence: I [had been standing] for ages when I got a seat.
  subject: I
  person: I
  verb: stand
  distractors: [have been standing, have been stand]
  reason:
    en: 'The standing went on before I got a seat: “had been standing”.'
    zh: 有座位之前一直站着，用 had been standing。

- id: 20
  type: blank
  sentence: Mum was tired because she [had been cleaning] all day.
  subject: she
  person: he
  verb: clean
  distractors: [have been cleaning, had being cleaning]
  reason:
    en: The cleaning came first. After “had been”, use “cleaning”.
    zh: 之前一直在打掃；had been 後面用 cleaning。

- id: 21
  type: blank
  sentence: We [had been fishing] for hours before we caught a boot.
  subject: We
  person: we
  verb: fish
  distractors: [had fishing, have fishing]
  reason:
    en: It went on before we caught the boot. Put “been” after “had”.
    zh: 釣到靴子前一直在釣；had 後面要加 been。

- id: 22
  type: blank
  sentence: The hill was white. It [had been snowing] all night.
  subject: It
  person: he
  verb: snow
  distractors: [had been snow, have been snowing]
  reason:
    en: 'The snow came first and made the hill white: “had been snowing”.'
    zh: 之前整晚一直下雪，用 had been snowing。

- id: 23
  type: blank
  sentence: Mia [had been drawing] for an hour when her pencil broke.
  subject: Mia
  person: he
  verb: draw
  distractors: [has been drawing, was been drawing]
  reason:
    en: 'The drawing went on before the pencil broke: “had been drawing”.'
    zh: 鉛筆斷掉前一直在畫，用 had been drawing。

- id: 24
  type: blank
  sentence: The cat [had been watching] for ages before it finally jumped.
  subject: The cat
  person: he
  verb: watch
  distractors: [had watching, had being watching]
  reason:
    en: Put “been” between “had” and “watching”.
    zh: had 和 watching 中間要加 been。

- id: 25
  type: blank
  sentence: Ben's arms ached. He [had been carrying] heavy books.
  subject: He
  person: he
  verb: carry
  distractors: [had been carry, have been carry]
  reason:
    en: The carrying came first. After “had been”, use “carrying”.
    zh: 之前一直在搬；had been 後面用 carrying。

- id: 26
  type: blank
  sentence: They [had been living] in Macau before they moved here.
  subject: They
  person: they
  verb: live
  distractors: [have been living, were been living]
  reason:
    en: 'They lived there before they moved here: “had been living”.'
    zh: 搬來之前一直住在那裏，用 had been living。

- id: 27
  type: blank
  sentence: Tom woke up hungry. He [had been dreaming] about cake.
  subject: He
  person: he
  verb: dream
  distractors: [has been dreaming, has been dream]
  reason:
    en: 'The dream went on until Tom woke up: “had been dreaming”.'
    zh: 醒來之前一直在做夢，用 had been dreaming。

- id: 28
  type: blank
  sentence: Our faces hurt because we [had been laughing] so much.
  subject: we
  person: we
  verb: laugh
  distractors: [had been laugh, were been laughing]
  reason:
    en: The laughing came first. After “had been”, use “laughing”.
    zh: 之前一直在笑；had been 後面用 laughing。

- id: 29
  type: blank
  sentence: The kite [had been flying] well until the wind stopped.
  subject: The kite
  person: he
  verb: fly
  distractors: [been had flying, was been flying]
  reason:
    en: “Had” comes first, then “been”, then “flying”.
    zh: 次序是先 had，再 been，最後 flying。

- id: 30
  type: blank
  sentence: Amy [had been asking] for months before she got a hamster.
  subject: Amy
  person: he
  verb: ask
  distractors: [has been asking, has asking]
  reason:
    en: 'The asking went on before she got one: “had been asking”.'
    zh: 得到倉鼠之前一直在請求，用 had been asking。
