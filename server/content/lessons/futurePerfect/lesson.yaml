explanation:
  en: It will be **finished before** a time in the future. Hop is eating his carrot now. By bedtime, he **will have eaten** it all!
  zh: 到了**將來**某個時間，事情**已經完成**。Hop 現在正在吃紅蘿蔔。到睡覺的時候，他就已經把紅蘿蔔吃光了（**will have eaten**）！

patterns:
  statement:
    parts: [subject, will, have, past participle]
    example: '{Mia|s} {will have|a} {eaten|v}.'
  negative:
    parts: [subject, will, not, have, past participle]
    example: '{Mia|s} {will not have|a} {eaten|v}.'
  question:
    parts: [will, subject, have, past participle]
    example: '{Will|a} {Mia|s} {have|a} {eaten|v}?'

signalWords:
  - en: by tomorrow
    zh: 到明天
  - en: by next week
    zh: 到下星期
  - en: by then
    zh: 到那時
  - en: by the time
    zh: 到……的時候
  - en: before
    zh: 在……之前

commonMistake:
  wrong: By six, she will has finished.
  right: By six, she will have finished.
  reason:
    en: After “will”, use “have”, even with he, she or it.
    zh: will 後面要用 have，即使主語是 he、she 或 it 也一樣。

examples:
  - text: '{I|s} {will have|a} {finished|v} my homework by six.'
    verb: finish
    zh: 到六時，我就已經做完功課了。
    illustration: books
  - text: By tomorrow, {the snowman|s} {will have|a} {melted|v}.
    verb: melt
    zh: 到明天，雪人就已經融化了。
    illustration: snowman
  - text: '{Mum|s} {will have|a} {baked|v} the cake by three.'
    verb: bake
    zh: 到三時，媽媽就已經焗好蛋糕了。
    illustration: birthday-cake
  - text: By next week, {the eggs|s} {will have|a} {hatched|v}.
    verb: hatch
    zh: 到下星期，這些蛋就已經孵化了。
    illustration: hatching-chick
  - text: '{Our plane|s} {will have|a} {landed|v} by bedtime.'
    verb: land
    zh: 到睡覺的時候，我們的飛機就已經降落了。
    illustration: airplane-arrival
  - text: By Christmas, {Ben|s} {will have|a} {saved|v} ninety dollars.
    verb: save
    zh: 到聖誕節，Ben 就已經儲了九十元。
    illustration: money-bag
  - text: '{The paint|s} {will not have|a} {dried|v} by tonight.'
    verb: dry
    zh: 到今晚，顏料還不會乾。
    illustration: artist-palette
  - text: '{Will|a} {you|s} {have|a} {done|v} the puzzle by Sunday?'
    verb: do
    zh: 到星期日，你是不是已經完成拼圖了？
    illustration: puzzle-piece

scenes:
  football:
    statement:
      text: '{Hop|s} {will have|a} {played|v} football.'
      zh: 到將來那一刻，Hop 就已經踢過足球了。
    negative:
      text: '{Hop|s} {will not have|a} {played|v} football.'
      zh: 到將來那一刻，Hop 還沒有踢過足球。
    question:
      text: '{Will|a} {Hop|s} {have|a} {played|v} football?'
      zh: 到將來那一刻，Hop 是不是已經踢過足球了？
  eating:
    statement:
      text: '{Hop|s} {will have|a} {eaten|v} carrots.'
      zh: 到將來那一刻，Hop 就已經吃過紅蘿蔔了。
    negative:
      text: '{Hop|s} {will not have|a} {eaten|v} carrots.'
      zh: 到將來那一刻，Hop 還沒有吃過紅蘿蔔。
    question:
      text: '{Will|a} {Hop|s} {have|a} {eaten|v} carrots?'
      zh: 到將來那一刻，Hop 是不是已經吃過紅蘿蔔了？
  painting:
    statement:
      text: '{Hop|s} {will have|a} {painted|v} pictures.'
      zh: 到將來那一刻，Hop 就已經畫過圖畫了。
    negative:
      text: '{Hop|s} {will not have|a} {painted|v} pictures.'
      zh: 到將來那一刻，Hop 還沒有畫過圖畫。
    question:
      text: '{Will|a} {Hop|s} {have|a} {painted|v} pictures?'
      zh: 到將來那一刻，Hop 是不是已經畫過圖畫了？
  riding:
    statement:
      text: '{Hop|s} {will have|a} {ridden|v} a bike.'
      zh: 到將來那一刻，Hop 就已經騎過單車了。
    negative:
      text: '{Hop|s} {will not have|a} {ridden|v} a bike.'
      zh: 到將來那一刻，Hop 還沒有騎過單車。
    question:
      text: '{Will|a} {Hop|s} {have|a} {ridden|v} a bike?'
      zh: 到將來那一刻，Hop 是不是已經騎過單車了？
