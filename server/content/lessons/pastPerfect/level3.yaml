- id: 1
  type: choice
  sentence: By the time we got to the party, the others [had eaten] all the pizza.
  subject: the others
  person: they
  verb: eat
  distractors: [have eaten, are eating]
  reason:
    en: 'They ate it before we got there, in the past: “had eaten”.'
    zh: 我們到達前，其他人已吃光薄餅，用 had eaten。

- id: 2
  type: choice
  sentence: Grandpa loves Sha Tin. He [has lived] there all his life and will never move.
  subject: He
  person: he
  verb: live
  tense: presentPerfect
  distractors: [had lived, had living]
  reason:
    en: “Will never move” shows he is still there now, so use “has lived”.
    zh: 他到現在仍住在那裏，用 has lived。

- id: 3
  type: choice
  sentence: Ben couldn't get in last night because he [had left] his key at school.
  subject: he
  person: he
  verb: leave
  distractors: [will leave, had leaved, has leaving]
  reason:
    en: 'He left the key before last night''s trouble: “had left”.'
    zh: 他先把鑰匙留在學校，所以昨晚進不了門，用 had left。

- id: 4
  type: choice
  sentence: Amy was nervous that morning. She [had never sung] on a stage before.
  subject: She
  person: he
  verb: sing
  adverb: never
  distractors: [never sings, is never singing]
  reason:
    en: '“Before” means earlier than that past morning: “had never sung”.'
    zh: 說那個早上之前的經歷，用 had never sung。

- id: 5
  type: choice
  sentence: I could not answer you because I [was brushing] my teeth at that very moment.
  subject: I
  person: I
  verb: brush
  tense: pastContinuous
  distractors: [have brushed, had brushing]
  reason:
    en: '“At that very moment” means it was going on then: “was brushing”.'
    zh: 那一刻正在刷牙，用 was brushing。

- id: 6
  type: choice
  sentence: By the time Tom opened his lunch box yesterday, his banana [had turned] black.
  subject: his banana
  person: he
  verb: turn
  distractors: [has turned, will turn]
  reason:
    en: 'It turned black before Tom opened the box: “had turned”.'
    zh: 昨天 Tom 打開飯盒前，香蕉已變黑，用 had turned。

- id: 7
  type: choice
  sentence: We reached the top at seven, but the sun [had already risen], so we missed it.
  subject: the sun
  person: he
  verb: rise
  adverb: already
  distractors: [has already risen, was already rose]
  reason:
    en: 'The sun rose before we reached the top: “had already risen”.'
    zh: 我們到山頂前太陽已升起，用 had 和 risen。

- id: 8
  type: choice
  sentence: That bag looks heavy, Grandma. Wait there, and I [will carry] it for you.
  subject: I
  person: I
  verb: carry
  tense: futureSimple
  distractors: [had carried, have carried]
  reason:
    en: '“Wait there” shows the help is coming next: “will carry”.'
    zh: Wait there 表示接着才幫忙，用 will carry。

- id: 9
  type: choice
  sentence: Mia finally returned the library book last week. She [had had] it since January!
  subject: She
  person: he
  verb: have
  distractors: [has had, is having]
  reason:
    en: 'She had it from January until last week, not until now: “had had”.'
    zh: 從一月到上星期，不是到現在，用 had had。

- id: 10
  type: choice
  sentence: '[Had you ever tried] sushi before you went to Japan last summer?'
  subject: you
  person: you
  verb: try
  form: question
  adverb: ever
  distractors: [Do you ever try, Will you ever try]
  reason:
    en: This asks about the time before last summer, so start with “Had”.
    zh: 問去年夏天之前的經歷，用 Had 開頭。

- id: 11
  type: choice
  sentence: The cat looked pleased that evening, and soon we knew why. It [had stolen] our fish!
  subject: It
  person: he
  verb: steal
  distractors: [is stealing, had stealed]
  reason:
    en: 'The cat stole the fish before it looked pleased: “had stolen”.'
    zh: 貓先偷了魚，才那麼得意，用 had stolen。

- id: 12
  type: choice
  sentence: Every morning these days, Dad [walks] me to school before he goes to work.
  subject: Dad
  person: he
  verb: walk
  tense: presentSimple
  distractors: [had walked, had walk]
  reason:
    en: '“Every morning these days” tells us it is a habit now: “walks”.'
    zh: every morning 表示現在的習慣，用 walks。

- id: 13
  type: choice
  sentence: By the end of yesterday's lesson, we [had not stopped] laughing at Miss Lee's joke.
  subject: we
  person: we
  verb: stop
  form: negative
  distractors: [do not stop, will not stop, have not stopped]
  reason:
    en: “Yesterday's lesson” ended in the past, so use “had not stopped”.
    zh: 說到昨天下課時為止，用 had not stopped。

- id: 14
  type: choice
  sentence: By the time Grandma was ten, she [had moved] house four times.
  subject: she
  person: he
  verb: move
  distractors: [has moved, is moving]
  reason:
    en: 'The moves came before Grandma was ten, long ago: “had moved”.'
    zh: 奶奶十歲前已搬了四次家，用 had moved。

- id: 15
  type: choice
  sentence: I hardly knew my cousin at the airport last night because he [had grown] so tall.
  subject: he
  person: he
  verb: grow
  distractors: [was grew, had grew]
  reason:
    en: He grew before last night. After “had”, use “grown”.
    zh: 他在昨晚之前已長高；had 後面用 grown。

- id: 16
  type: choice
  sentence: When the firefighters arrived, the kitten [had climbed] down already, so they went away.
  subject: the kitten
  person: he
  verb: climb
  distractors: [has climbed, will climb]
  reason:
    en: 'It climbed down before the firefighters arrived: “had climbed”.'
    zh: 消防員到達前，小貓已爬下來，用 had climbed。

- id: 17
  type: blank
  sentence: By the time I found my swimming goggles, the lesson [had finished].
  subject: the lesson
  person: he
  verb: finish
  contrast: presentPerfect
  reason:
    en: 'The lesson ended before I found them, in the past: “had finished”.'
    zh: 我找到泳鏡前，游泳課已結束，用 had finished。

- id: 18
  type: blank
  sentence: I am so hungry now. I [have not eaten] anything since breakfast, so let's have lunch!
  subject: I
  person: I
  verb: eat
  form: negative
  tense: presentPerfect
  contrast: pastPerfect
  reason:
    en: '“Now” and “since breakfast” mean up to now: “have not eaten”.'
    zh: 從早餐到現在都沒吃，用 have not eaten。

- id: 19
  type: blank
  sentence: Last Monday, Ben got to school and saw that he [had forgotten] his shoes!
  subject: he
  person: he
  verb: forget
  contrast: presentPerfect
  reason:
    en: 'He forgot them before he got to school last Monday: “had forgotten”.'
    zh: 他上星期一到校前已忘了穿鞋，用 had forgotten。

- id: 20
  type: blank
  sentence: When Mum and Dad got married, they [had known] each other for ten years.
  subject: they
  person: they
  verb: know
  contrast: pastContinuous
  reason:
    en: The ten years came before the wedding, so use “had known”.
    zh: 結婚之前已認識十年，用 had known。

- id: 21
  type: blank
  sentence: The doorbell rang, so Amy stood up. Then she [opened] the door and said hello.
  subject: she
  person: he
  verb: open
  tense: pastSimple
  contrast: pastPerfect
  reason:
    en: '“Then” tells us what happened next, not earlier: “opened”.'
    zh: Then 說的是接着發生的事，用 opened。

- id: 22
  type: blank
  sentence: The mooncake box was empty when we opened it. Somebody [had taken] the last one!
  subject: Somebody
  person: he
  verb: take
  contrast: presentSimple
  reason:
    en: 'Somebody took it before we opened the box: “had taken”.'
    zh: 我們打開之前已有人拿走，用 had taken。

- id: 23
  type: blank
  sentence: Tom was only six then, but he [had won] three swimming medals already.
  subject: he
  person: he
  verb: win
  contrast: presentPerfect
  reason:
    en: '“Then” is a past time, and he won them before it: “had won”.'
    zh: 他六歲那時已經贏了三面獎牌，用 had won。

- id: 24
  type: blank
  sentence: Look at my sticker book! So far, I [have collected] ninety, and I want ten more.
  subject: I
  person: I
  verb: collect
  tense: presentPerfect
  contrast: pastPerfect
  reason:
    en: “So far” counts the stickers up to now, so use “have collected”.
    zh: So far 表示到現在為止，用 have collected。

- id: 25
  type: blank
  sentence: By the end of yesterday's match, Mia [had scored] four goals.
  subject: Mia
  person: he
  verb: score
  contrast: pastContinuous
  reason:
    en: 'The four goals came before the match ended: “had scored”.'
    zh: 昨天比賽結束前，Mia 已射入四球，用 had scored。

- id: 26
  type: blank
  sentence: '[Had the typhoon passed] by the time you woke up last Saturday?'
  subject: the typhoon
  person: he
  verb: pass
  form: question
  contrast: presentPerfect
  reason:
    en: This asks about the time before you woke up, so start with “Had”.
    zh: 問上星期六醒來之前的事，用 Had 開頭。

- id: 27
  type: blank
  sentence: Grandpa felt silly yesterday because he [had put] salt in his tea by mistake.
  subject: he
  person: he
  verb: put
  contrast: futureSimple
  reason:
    en: 'The salt went in first, and he felt silly later: “had put”.'
    zh: 爺爺先誤放了鹽，後來才覺得尷尬，用 had put。

- id: 28
  type: blank
  sentence: Come and look! I [saw] a wild pig behind that tree two minutes ago.
  subject: I
  person: I
  verb: see
  tense: pastSimple
  contrast: pastPerfect
  reason:
    en: “Two minutes ago” counts back from now, so use “saw”.
    zh: two minutes ago 從現在往回數，用 saw。

- id: 29
  type: blank
  sentence: We were lost for hours last Sunday because Dad [had not looked] at the map.
  subject: Dad
  person: he
  verb: look
  form: negative
  contrast: presentPerfect
  reason:
    en: 'First Dad did not check the map, and then we got lost: “had not looked”.'
    zh: 之前沒看地圖，才迷路，用 had not looked。

- id: 30
  type: blank
  sentence: When the lights came back on, we saw that the magician [had disappeared].
  subject: the magician
  person: he
  verb: disappear
  contrast: presentContinuous
  reason:
    en: 'He disappeared before the lights came on: “had disappeared”.'
    zh: 燈亮之前他已消失，用 had disappeared。
