explanation:
  en: It will **keep going** up to a time in the future, and we count **how long**. Hop starts jumping at two o'clock. At three o'clock, he **will have been jumping** for an hour!
  zh: 事情會**一直進行**到將來某個時間，我們數一數做了**多久**。Hop 在兩時開始跳。到三時，他就已經連續跳了一小時（**will have been jumping**）！

patterns:
  statement:
    parts: [subject, will, have, been, verb-ing]
    example: '{Mia|s} {will have been|a} {reading|v}.'
  negative:
    parts: [subject, will, not, have, been, verb-ing]
    example: '{Mia|s} {will not have been|a} {reading|v}.'
  question:
    parts: [will, subject, have, been, verb-ing]
    example: '{Will|a} {Mia|s} {have been|a} {reading|v}?'

signalWords:
  - en: for an hour
    zh: 持續一小時
  - en: by then
    zh: 到那時
  - en: by next year
    zh: 到明年
  - en: by the time
    zh: 到……的時候
  - en: how long
    zh: 多久

commonMistake:
  wrong: By six, I will have been wait for an hour.
  right: By six, I will have been waiting for an hour.
  reason:
    en: The waiting keeps going until six. After “will have been”, use “waiting”.
    zh: 等候會持續到六時；will have been 後面用 waiting。

examples:
  - text: By noon, {I|s} {will have been|a} {swimming|v} for hours.
    verb: swim
    zh: 到中午，我就已經連續游泳幾小時了。
    illustration: person-swimming
  - text: Soon, {we|s} {will have been|a} {flying|v} for ten hours.
    verb: fly
    zh: 再過一會，我們就已經連續飛了十小時。
    illustration: airplane
  - text: By tonight, {it|s} {will have been|a} {raining|v} all day.
    verb: rain
    zh: 到今晚，雨就已經下了一整天。
    illustration: cloud-with-rain
  - text: By five, {Dad|s} {will have been|a} {cooking|v} for hours.
    verb: cook
    zh: 到五時，爸爸就已經連續煮了幾小時飯。
    illustration: cooking
  - text: By spring, {bears|s} {will have been|a} {sleeping|v} for months.
    verb: sleep
    zh: 到春天，熊就已經連續睡了幾個月。
    illustration: bear
  - text: Tomorrow, {Mia|s} {will have been|a} {skating|v} for a year.
    verb: skate
    zh: 到明天，Mia 學溜冰就滿一年了。
    illustration: ice-skate
  - text: By then, {Ben|s} {will not have been|a} {waiting|v} long.
    verb: wait
    zh: 到那時，Ben 等候的時間還不算長。
    illustration: hourglass-not-done
  - text: '{Will|a} {you|s} {have been|a} {reading|v} for hours by bedtime?'
    verb: read
    zh: 到睡覺的時候，你是不是已經連續看了幾小時書？
    illustration: open-book

scenes:
  football:
    statement:
      text: '{Hop|s} {will have been|a} {playing|v} football for an hour.'
      zh: 到將來那一刻，Hop 就已經連續踢了一小時足球。
    negative:
      text: '{Hop|s} {will not have been|a} {playing|v} football for an hour.'
      zh: 到將來那一刻，Hop 踢足球還未滿一小時。
    question:
      text: '{Will|a} {Hop|s} {have been|a} {playing|v} football for an hour?'
      zh: 到將來那一刻，Hop 是不是已經連續踢了一小時足球？
  eating:
    statement:
      text: '{Hop|s} {will have been|a} {eating|v} carrots for an hour.'
      zh: 到將來那一刻，Hop 就已經連續吃了一小時紅蘿蔔。
    negative:
      text: '{Hop|s} {will not have been|a} {eating|v} carrots for an hour.'
      zh: 到將來那一刻，Hop 吃紅蘿蔔還未滿一小時。
    question:
      text: '{Will|a} {Hop|s} {have been|a} {eating|v} carrots for an hour?'
      zh: 到將來那一刻，Hop 是不是已經連續吃了一小時紅蘿蔔？
  painting:
    statement:
      text: '{Hop|s} {will have been|a} {painting|v} pictures for an hour.'
      zh: 到將來那一刻，Hop 就已經連續畫了一小時圖畫。
    negative:
      text: '{Hop|s} {will not have been|a} {painting|v} pictures for an hour.'
      zh: 到將來那一刻，Hop 畫圖畫還未滿一小時。
    question:
      text: '{Will|a} {Hop|s} {have been|a} {painting|v} pictures for an hour?'
      zh: 到將來那一刻，Hop 是不是已經連續畫了一小時圖畫？
  riding:
    statement:
      text: '{Hop|s} {will have been|a} {riding|v} a bike for an hour.'
      zh: 到將來那一刻，Hop 就已經連續騎了一小時單車。
    negative:
      text: '{Hop|s} {will not have been|a} {riding|v} a bike for an hour.'
      zh: 到將來那一刻，Hop 騎單車還未滿一小時。
    question:
      text: '{Will|a} {Hop|s} {have been|a} {riding|v} a bike for an hour?'
      zh: 到將來那一刻，Hop 是不是已經連續騎了一小時單車？
