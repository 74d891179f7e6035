explanation:
  en: Two things happened in the past, and this one happened **first**. Hop ran to the bus stop, but the bus **had left**. The bus left first, and Hop got there later!
  zh: 過去發生了兩件事，這一件**先發生**。Hop 跑到巴士站，可是巴士已經開走了（**had left**）。巴士先開走，Hop 後來才到！

patterns:
  statement:
    parts: [subject, had, past participle]
    example: '{Mia|s} {had|a} {eaten|v}.'
  negative:
    parts: [subject, had, not, past participle]
    example: '{Mia|s} {had not|a} {eaten|v}.'
  question:
    parts: [had, subject, past participle]
    example: '{Had|a} {Mia|s} {eaten|v}?'

signalWords:
  - en: before
    zh: 在……之前
  - en: after
    zh: 在……之後
  - en: already
    zh: 已經
  - en: by the time
    zh: 到……的時候
  - en: by then
    zh: 到那時

commonMistake:
  wrong: When we arrived, the bus has left.
  right: When we arrived, the bus had left.
  reason:
    en: The bus left before we arrived. Both are in the past, so use “had”.
    zh: 巴士在我們到達前已開走。兩件事都在過去，所以用 had。

examples:
  - text: '{The train|s} {had|a} {left|v} before we arrived.'
    verb: leave
    zh: 我們到達之前，列車已經開走了。
    illustration: metro
  - text: '{Mia|s} {had|a} {finished|v} her homework before dinner.'
    verb: finish
    zh: 晚飯前，Mia 已經做完了功課。
    illustration: books
  - text: '{My ice cream|s} {had|a} {melted|v} before I got home.'
    verb: melt
    zh: 我回到家之前，雪糕已經融化了。
    illustration: soft-ice-cream
  - text: Ben cried because {he|s} {had|a} {lost|v} his kite.
    verb: lose
    zh: Ben 哭了，因為他之前弄丟了風箏。
    illustration: kite
  - text: By noon, {the rain|s} {had|a} {stopped|v}.
    verb: stop
    zh: 到了中午，雨已經停了。
    illustration: rainbow
  - text: When I looked, {the eggs|s} {had|a} already {hatched|v}.
    verb: hatch
    zh: 我去看的時候，蛋已經孵化了。
    illustration: hatching-chick
  - text: '{Tom|s} {had not|a} {seen|v} a panda before that day.'
    verb: see
    zh: 在那天之前，Tom 沒有見過熊貓。
    illustration: panda
  - text: '{Had|a} {you|s} {packed|v} your bag before the bus came?'
    verb: pack
    zh: 巴士來到之前，你已經收拾好書包了嗎？
    illustration: backpack

scenes:
  football:
    statement:
      text: '{Hop|s} {had|a} {played|v} football.'
      zh: 在過去那一刻之前，Hop 已經踢過足球了。
    negative:
      text: '{Hop|s} {had not|a} {played|v} football.'
      zh: 在過去那一刻之前，Hop 還沒有踢過足球。
    question:
      text: '{Had|a} {Hop|s} {played|v} football?'
      zh: 在過去那一刻之前，Hop 已經踢過足球了嗎？
  eating:
    statement:
      text: '{Hop|s} {had|a} {eaten|v} carrots.'
      zh: 在過去那一刻之前，Hop 已經吃過紅蘿蔔了。
    negative:
      text: '{Hop|s} {had not|a} {eaten|v} carrots.'
      zh: 在過去那一刻之前，Hop 還沒有吃過紅蘿蔔。
    question:
      text: '{Had|a} {Hop|s} {eaten|v} carrots?'
      zh: 在過去那一刻之前，Hop 已經吃過紅蘿蔔了嗎？
  painting:
    statement:
      text: '{Hop|s} {had|a} {painted|v} pictures.'
      zh: 在過去那一刻之前，Hop 已經畫過圖畫了。
    negative:
      text: '{Hop|s} {had not|a} {painted|v} pictures.'
      zh: 在過去那一刻之前，Hop 還沒有畫過圖畫。
    question:
      text: '{Had|a} {Hop|s} {painted|v} pictures?'
      zh: 在過去那一刻之前，Hop 已經畫過圖畫了嗎？
  riding:
    statement:
      text: '{Hop|s} {had|a} {ridden|v} a bike.'
      zh: 在過去那一刻之前，Hop 已經騎過單車了。
    negative:
      text: '{Hop|s} {had not|a} {ridden|v} a bike.'
      zh: 在過去那一刻之前，Hop 還沒有騎過單車。
    question:
      text: '{Had|a} {Hop|s} {ridden|v} a bike?'
      zh: 在過去那一刻之前，Hop 已經騎過單車了嗎？
