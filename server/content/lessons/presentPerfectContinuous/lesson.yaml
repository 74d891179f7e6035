explanation:
  en: It started **before now**, and it has kept going **until now**. Hop started jumping an hour ago, and he is still jumping. Hop **has been jumping** for an hour!
  zh: 事情在**之前**開始，一直做**到現在**。Hop 一小時前開始跳，現在還在跳。他已經跳了一小時（**has been jumping**）！

patterns:
  statement:
    parts: [subject, have/has, been, verb-ing]
    example: '{Mia|s} {has been|a} {reading|v}.'
  negative:
    parts: [subject, have/has, not, been, verb-ing]
    example: '{Mia|s} {has not been|a} {reading|v}.'
  question:
    parts: [have/has, subject, been, verb-ing]
    example: '{Has|a} {Mia|s} {been|a} {reading|v}?'

signalWords:
  - en: for an hour
    zh: 持續一小時
  - en: since
    zh: 自從
  - en: all day
    zh: 一整天
  - en: how long
    zh: 多久
  - en: lately
    zh: 最近

commonMistake:
  wrong: I am waiting since two o'clock.
  right: I have been waiting since two o'clock.
  reason:
    en: “Since two o'clock” means from then until now, so use “have been waiting”.
    zh: since 表示從兩時到現在，用 have been waiting。

examples:
  - text: '{It|s} {has been|a} {raining|v} all day.'
    verb: rain
    zh: 雨下了一整天，一直下到現在。
    illustration: cloud-with-rain
  - text: '{Mia|s} {has been|a} {reading|v} for an hour.'
    verb: read
    zh: Mia 已經看了一小時書，現在還在看。
    illustration: open-book
  - text: '{We|s} {have been|a} {waiting|v} for the bus since four.'
    verb: wait
    zh: 我們從四時起一直在等巴士。
    illustration: bus-stop
  - text: '{The cat|s} {has been|a} {sleeping|v} since lunch.'
    verb: sleep
    zh: 貓從午餐時起一直在睡覺。
    illustration: cat
  - text: '{I|s} {have been|a} {learning|v} the violin for two years.'
    verb: learn
    zh: 我學小提琴已經兩年了，現在還在學。
    illustration: violin
  - text: '{Grandma|s} {has been|a} {making|v} dumplings all morning.'
    verb: make
    zh: 奶奶整個早上一直在包餃子。
    illustration: dumpling
  - text: '{Tom|s} {has not been|a} {sleeping|v} well lately.'
    verb: sleep
    zh: Tom 最近一直睡得不好。
    illustration: yawning-face
  - text: How long {have|a} {you|s} {been|a} {swimming|v}?
    verb: swim
    zh: 你已經游了多久？
    illustration: person-swimming

scenes:
  football:
    statement:
      text: '{Hop|s} {has been|a} {playing|v} football for an hour.'
      zh: 到現在，Hop 已經連續踢了一小時足球。
    negative:
      text: '{Hop|s} {has not been|a} {playing|v} football.'
      zh: 到現在為止的這段時間，Hop 沒有在踢足球。
    question:
      text: '{Has|a} {Hop|s} {been|a} {playing|v} football?'
      zh: 到現在為止，Hop 一直在踢足球嗎？
  eating:
    statement:
      text: '{Hop|s} {has been|a} {eating|v} carrots for an hour.'
      zh: 到現在，Hop 已經連續吃了一小時紅蘿蔔。
    negative:
      text: '{Hop|s} {has not been|a} {eating|v} carrots.'
      zh: 到現在為止的這段時間，Hop 沒有在吃紅蘿蔔。
    question:
      text: '{Has|a} {Hop|s} {been|a} {eating|v} carrots?'
      zh: 到現在為止，Hop 一直在吃紅蘿蔔嗎？
  painting:
    statement:
      text: '{Hop|s} {has been|a} {painting|v} pictures for an hour.'
      zh: 到現在，Hop 已經連續畫了一小時圖畫。
    negative:
      text: '{Hop|s} {has not been|a} {painting|v} pictures.'
      zh: 到現在為止的這段時間，Hop 沒有在畫圖畫。
    question:
      text: '{Has|a} {Hop|s} {been|a} {painting|v} pictures?'
      zh: 到現在為止，Hop 一直在畫圖畫嗎？
  riding:
    statement:
      text: '{Hop|s} {has been|a} {riding|v} a bike for an hour.'
      zh: 到現在，Hop 已經連續騎了一小時單車。
    negative:
      text: '{Hop|s} {has not been|a} {riding|v} a bike.'
      zh: 到現在為止的這段時間，Hop 沒有在騎單車。
    question:
      text: '{Has|a} {Hop|s} {been|a} {riding|v} a bike?'
      zh: 到現在為止，Hop 一直在騎單車嗎？
