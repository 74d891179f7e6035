explanation:
  en: It **kept going** for a while, **before** something else happened in the past. Hop was tired last night. Why? He **had been jumping** for an hour!
  zh: 在過去某一刻**之前**，事情**一直在進行**。Hop 昨晚很累，為甚麼呢？因為在那之前，他已經連續跳了一小時（**had been jumping**）！

patterns:
  statement:
    parts: [subject, had, been, verb-ing]
    example: '{Mia|s} {had been|a} {reading|v}.'
  negative:
    parts: [subject, had, not, been, verb-ing]
    example: '{Mia|s} {had not been|a} {reading|v}.'
  question:
    parts: [had, subject, been, verb-ing]
    example: '{Had|a} {Mia|s} {been|a} {reading|v}?'

signalWords:
  - en: for an hour
    zh: 持續一小時
  - en: since
    zh: 自從
  - en: all day
    zh: 一整天
  - en: before
    zh: 在……之前
  - en: how long
    zh: 多久

commonMistake:
  wrong: I have been waiting for an hour when the bus came.
  right: I had been waiting for an hour when the bus came.
  reason:
    en: The waiting ended when the bus came, in the past, so use “had been”.
    zh: 等到巴士來到為止，是過去的事，所以用 had been。

examples:
  - text: Ben was hot. {He|s} {had been|a} {running|v}.
    verb: run
    zh: Ben 當時很熱，因為他之前一直在跑步。
    illustration: person-running
  - text: '{It|s} {had been|a} {raining|v} before the rainbow appeared.'
    verb: rain
    zh: 彩虹出現之前，一直在下雨。
    illustration: rainbow
  - text: The ferry came. {We|s} {had been|a} {waiting|v} for ages.
    verb: wait
    zh: 渡輪來了。那時我們已經等了很久。
    illustration: ferry
  - text: The dog was muddy. {It|s} {had been|a} {digging|v}.
    verb: dig
    zh: 小狗當時滿身是泥，因為牠之前一直在挖地。
    illustration: dog
  - text: Mum cried because {she|s} {had been|a} {cutting|v} onions.
    verb: cut
    zh: 媽媽流眼淚，因為她之前一直在切洋蔥。
    illustration: onion
  - text: '{Mia|s} {had been|a} {painting|v} for hours before dinner.'
    verb: paint
    zh: 晚飯之前，Mia 已經連續畫了幾小時圖畫。
    illustration: artist-palette
  - text: Tom was tired. {He|s} {had not been|a} {sleeping|v} well.
    verb: sleep
    zh: Tom 當時很累，因為他之前一直睡得不好。
    illustration: yawning-face
  - text: '{Had|a} {Grandpa|s} {been|a} {fishing|v} long before it rained?'
    verb: fish
    zh: 下雨之前，爺爺釣魚已經釣了很久嗎？
    illustration: fishing-pole

scenes:
  football:
    statement:
      text: '{Hop|s} {had been|a} {playing|v} football for an hour.'
      zh: 到過去那一刻，Hop 已經連續踢了一小時足球。
    negative:
      text: '{Hop|s} {had not been|a} {playing|v} football.'
      zh: 在過去那一刻之前的一段時間，Hop 沒有在踢足球。
    question:
      text: '{Had|a} {Hop|s} {been|a} {playing|v} football?'
      zh: 在過去那一刻之前，Hop 一直在踢足球嗎？
  eating:
    statement:
      text: '{Hop|s} {had been|a} {eating|v} carrots for an hour.'
      zh: 到過去那一刻，Hop 已經連續吃了一小時紅蘿蔔。
    negative:
      text: '{Hop|s} {had not been|a} {eating|v} carrots.'
      zh: 在過去那一刻之前的一段時間，Hop 沒有在吃紅蘿蔔。
    question:
      text: '{Had|a} {Hop|s} {been|a} {eating|v} carrots?'
      zh: 在過去那一刻之前，Hop 一直在吃紅蘿蔔嗎？
  painting:
    statement:
      text: '{Hop|s} {had been|a} {painting|v} pictures for an hour.'
      zh: 到過去那一刻，Hop 已經連續畫了一小時圖畫。
    negative:
      text: '{Hop|s} {had not been|a} {painting|v} pictures.'
      zh: 在過去那一刻之前的一段時間，Hop 沒有在畫圖畫。
    question:
      text: '{Had|a} {Hop|s} {been|a} {painting|v} pictures?'
      zh: 在過去那一刻之前，Hop 一直在畫圖畫嗎？
  riding:
    statement:
      text: '{Hop|s} {had been|a} {riding|v} a bike for an hour.'
      zh: 到過去那一刻，Hop 已經連續騎了一小時單車。
    negative:
      text: '{Hop|s} {had not been|a} {riding|v} a bike.'
      zh: 在過去那一刻之前的一段時間，Hop 沒有在騎單車。
    question:
      text: '{Had|a} {Hop|s} {been|a} {riding|v} a bike?'
      zh: 在過去那一刻之前，Hop 一直在騎單車嗎？
