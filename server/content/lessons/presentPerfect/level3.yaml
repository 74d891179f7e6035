- id: 1
  type: choice
  sentence: Mia is my best friend. I [have known] her since we were three.
  subject: I
  person: I
  verb: know
  distractors: [know, am knowing, was knowing]
  reason:
    en: '“Since we were three” means from then until now: “have known”.'
    zh: since 表示從三歲到現在，用 have known。

- id: 2
  type: choice
  sentence: We [went] to the Peak last Sunday and took lots of photos.
  subject: We
  person: we
  verb: go
  tense: pastSimple
  distractors: [have gone, have been going]
  reason:
    en: “Last Sunday” is a finished time, so use “went”.
    zh: last Sunday 是已結束的時間，用 went。

- id: 3
  type: choice
  sentence: Grandpa loves his old watch. He [has had] it since he was a boy.
  subject: He
  person: he
  verb: have
  distractors: [is having, was having]
  reason:
    en: '“Since he was a boy” means from then until now: “has had”.'
    zh: since 表示從小時候到現在，用 has had。

- id: 4
  type: choice
  sentence: Tom is still in bed. He [has been] ill since Monday.
  subject: He
  person: he
  verb: be
  distractors: [is being, will be]
  reason:
    en: '“Since Monday” means from Monday until now: “has been”.'
    zh: since Monday 表示從星期一到現在，用 has been。

- id: 5
  type: choice
  sentence: When [did you lose] your tooth, on Monday or on Tuesday?
  subject: you
  person: you
  verb: lose
  form: question
  tense: pastSimple
  distractors: [have you lost, has you lost]
  reason:
    en: “When” asks about a finished time here, so use “did you lose”.
    zh: 這裏的 When 問已結束的時間，用 did you lose。

- id: 6
  type: choice
  sentence: The fridge is empty because nobody [has bought] any food since last week.
  subject: nobody
  person: he
  verb: buy
  distractors: [buys, is buying, will buy]
  reason:
    en: '“Since last week” means from then until now: “has bought”.'
    zh: since 表示從上星期到現在，用 has bought。

- id: 7
  type: choice
  sentence: This is my favourite book. So far, I [have read] it seven times.
  subject: I
  person: I
  verb: read
  distractors: [am reading, was reading]
  reason:
    en: “So far” counts the times up to now, so use “have read”.
    zh: So far 表示到現在為止，用 have read。

- id: 8
  type: choice
  sentence: I miss my cousins in Canada. We [haven't seen] them since Christmas.
  subject: We
  person: we
  verb: see
  form: negative
  distractors: [don't see, aren't seeing]
  reason:
    en: '“Since Christmas” means from then until now: “haven''t seen”.'
    zh: since 表示從聖誕節到現在，用 haven't seen。

- id: 9
  type: choice
  sentence: Dad [caught] a huge fish two days ago, and we ate it for dinner.
  subject: Dad
  person: he
  verb: catch
  tense: pastSimple
  distractors: [has caught, is catching]
  reason:
    en: “Two days ago” is a finished time, so use “caught”.
    zh: two days ago 是已結束的時間，用 caught。

- id: 10
  type: choice
  sentence: '[Have you ever eaten] durian? It smells like my brother''s socks!'
  subject: you
  person: you
  verb: eat
  form: question
  adverb: ever
  distractors: [Are you ever eaten, Did you ever ate, Have you ever ate]
  reason:
    en: “Ever” asks about your life up to now. After “Have”, use “eaten”.
    zh: ever 問的是至今的經歷；Have 後面用 eaten。

- id: 11
  type: choice
  sentence: Amy can't open the door because she [has lost] her key. Let's help her look.
  subject: she
  person: he
  verb: lose
  distractors: [was losing, have lost]
  reason:
    en: 'The key went missing before now and is still missing: “has lost”.'
    zh: 鑰匙之前不見了，現在還未找到，用 has lost。

- id: 12
  type: choice
  sentence: Please be quiet. The baby [is sleeping] in her cot at the moment.
  subject: The baby
  person: he
  verb: sleep
  tense: presentContinuous
  distractors: [has slept, have slept]
  reason:
    en: '“At the moment” means it is happening now: “is sleeping”.'
    zh: at the moment 表示正在發生，用 is sleeping。

- id: 13
  type: choice
  sentence: Your shoes are too small! Your feet [have grown] a lot since the summer.
  subject: Your feet
  person: they
  verb: grow
  distractors: [will grow, has grown]
  reason:
    en: “Since the summer” means from then until now. Two feet, so use “have grown”.
    zh: since 表示從夏天到現在；feet 配 have grown。

- id: 14
  type: choice
  sentence: Ben is excited about his first flight. He [has never been] on a plane before.
  subject: He
  person: he
  verb: be
  adverb: never
  distractors: [is never being, have never been]
  reason:
    en: “Never” and “before” look at Ben's life up to now. “He” goes with “has”.
    zh: never 和 before 指至今的經歷；He 配 has。

- id: 15
  type: choice
  sentence: What a wet week! We [have not played] outside since the storm began.
  subject: We
  person: we
  verb: play
  form: negative
  distractors: [do not play, are not played]
  reason:
    en: '“Since the storm began” means from then until now: “have not played”.'
    zh: since 表示從那時到現在，用 have not played。

- id: 16
  type: choice
  sentence: You can have your ice cream now, because you [have finished] all your vegetables.
  subject: you
  person: you
  verb: finish
  distractors: [are finish, has finished]
  reason:
    en: The vegetables are gone now. “You” goes with “have finished”.
    zh: 蔬菜現在已吃完；you 配 have finished。

- id: 17
  type: blank
  sentence: Our cat is twelve now. She [has lived] with us ever since she was a kitten.
  subject: She
  person: he
  verb: live
  contrast: pastSimple
  reason:
    en: “Ever since” means from then until now, so use “has lived”.
    zh: ever since 表示從那時到現在，用 has lived。

- id: 18
  type: blank
  sentence: Mia [broke] her arm last winter, but it is fine now.
  subject: Mia
  person: he
  verb: break
  tense: pastSimple
  contrast: presentPerfect
  reason:
    en: “Last winter” is a finished time, so use “broke”.
    zh: last winter 是已結束的時間，用 broke。

- id: 19
  type: blank
  sentence: Tom and I are still best friends. We [have been] friends since kindergarten.
  subject: We
  person: we
  verb: be
  contrast: pastSimple
  reason:
    en: '“Still” and “since” show it is true up to now: “have been”.'
    zh: still 和 since 表示到現在仍是，用 have been。

- id: 20
  type: blank
  sentence: I [have wanted] a puppy since my fifth birthday, but Mum still says no.
  subject: I
  person: I
  verb: want
  contrast: presentSimple
  reason:
    en: '“Since my fifth birthday” means from then until now: “have wanted”.'
    zh: since 表示從五歲生日到現在，用 have wanted。

- id: 21
  type: blank
  sentence: Right now, Amy [wants] noodles for lunch, but she may change her mind.
  subject: Amy
  person: he
  verb: want
  tense: presentSimple
  contrast: presentPerfect
  reason:
    en: “Right now” tells us how Amy feels now, so use “wants”.
    zh: Right now 說的是現在的想法，用 wants。

- id: 22
  type: blank
  sentence: Ben is a hungry boy. He [has eaten] nine dumplings so far and wants more!
  subject: He
  person: he
  verb: eat
  contrast: presentContinuous
  reason:
    en: “So far” counts the dumplings up to now, so use “has eaten”.
    zh: so far 表示到現在為止，用 has eaten。

- id: 23
  type: blank
  sentence: Is the lift still broken? It [has not worked] since Friday, and my legs hurt!
  subject: It
  person: he
  verb: work
  form: negative
  contrast: pastSimple
  reason:
    en: '“Since Friday” means from Friday until now: “has not worked”.'
    zh: since 表示從星期五到現在，用 has not worked。

- id: 24
  type: blank
  sentence: Yesterday a monkey [took] my banana and ran up a tree.
  subject: a monkey
  person: he
  verb: take
  tense: pastSimple
  contrast: presentPerfect
  reason:
    en: “Yesterday” is a finished time, so use “took”.
    zh: Yesterday 是已結束的時間，用 took。

- id: 25
  type: blank
  sentence: Grandma [has made] three scarves since October, and now she needs more wool.
  subject: Grandma
  person: he
  verb: make
  contrast: presentSimple
  reason:
    en: 'We count the scarves from October up to now: “has made”.'
    zh: 計算從十月到現在的數量，用 has made。

- id: 26
  type: blank
  sentence: Amy still loves pandas. She [has loved] them ever since her first trip to the zoo.
  subject: She
  person: he
  verb: love
  contrast: pastSimple
  reason:
    en: '“Still” and “ever since” show it is true up to now: “has loved”.'
    zh: still 和 ever since 表示直到現在，用 has loved。

- id: 27
  type: blank
  sentence: This shop is very old. It [has belonged] to our family since Grandpa was young.
  subject: It
  person: he
  verb: belong
  contrast: pastContinuous
  reason:
    en: '“Since Grandpa was young” means from then until now: “has belonged”.'
    zh: since 表示從那時到現在，用 has belonged。

- id: 28
  type: blank
  sentence: What time [did you get] home from the barbecue last night?
  subject: you
  person: you
  verb: get
  form: question
  tense: pastSimple
  contrast: presentPerfect
  reason:
    en: “Last night” is a finished time, so use “did you get”.
    zh: last night 是已結束的時間，用 did you get。

- id: 29
  type: blank
  sentence: You look tired, Dad. How many boxes [have you carried] upstairs since lunch?
  subject: you
  person: you
  verb: carry
  form: question
  contrast: presentSimple
  reason:
    en: 'We count the boxes from lunch up to now: “have you carried”.'
    zh: since 表示從午餐到現在，用 have you carried。

- id: 30
  type: blank
  sentence: The fish must be hungry. I [have not given] them any food since yesterday.
  subject: I
  person: I
  verb: give
  form: negative
  contrast: futureSimple
  reason:
    en: '“Since yesterday” means from then until now: “have not given”.'
    zh: since 表示從昨天到現在，用 have not given。
