explanation:
  en: It happened **before now**, and it still matters **now**. Hop **has eaten** his carrot, so now his plate is empty! We also use it for things that started before and are **still true**.
  zh: 事情在**現在之前**發生，而且和**現在**有關。Hop 已經吃了紅蘿蔔（**has eaten**），所以現在碟子空了！從以前開始、到現在**仍然一樣**的事，也可以這樣說。

patterns:
  statement:
    parts: [subject, have/has, past participle]
    example: '{Mia|s} {has|a} {eaten|v}.'
  negative:
    parts: [subject, have/has, not, past participle]
    example: '{Mia|s} {has not|a} {eaten|v}.'
  question:
    parts: [have/has, subject, past participle]
    example: '{Has|a} {Mia|s} {eaten|v}?'

signalWords:
  - en: already
    zh: 已經
  - en: just
    zh: 剛剛
  - en: yet
    zh: 還（未）
  - en: ever
    zh: 曾經
  - en: never
    zh: 從未
  - en: since
    zh: 自從

commonMistake:
  wrong: I have seen a panda yesterday.
  right: I saw a panda yesterday.
  reason:
    en: '“Yesterday” is finished, so use the Past Simple: “saw”.'
    zh: yesterday 是已經結束的時間，要用簡單過去式 saw。

examples:
  - text: '{Mia|s} {has|a} {eaten|v} her sandwich.'
    verb: eat
    zh: Mia 已經吃了她的三文治。
    illustration: sandwich
  - text: '{I|s} {have|a} {lost|v} a tooth!'
    verb: lose
    zh: 我掉了一顆牙齒！
    illustration: tooth
  - text: '{The bus|s} {has|a} just {arrived|v}.'
    verb: arrive
    zh: 巴士剛剛到了。
    illustration: bus
  - text: '{We|s} {have|a} already {made|v} the lanterns.'
    verb: make
    zh: 我們已經做好燈籠了。
    illustration: red-paper-lantern
  - text: '{Grandpa|s} {has|a} {had|v} this bike for ten years.'
    verb: have
    zh: 爺爺擁有這輛單車已經十年了。
    illustration: bicycle
  - text: '{Tom|s} {has|a} never {seen|v} snow.'
    verb: see
    zh: Tom 從未見過雪。
    illustration: snowflake
  - text: '{Ben|s} {has not|a} {fed|v} the fish yet.'
    verb: feed
    zh: Ben 還沒有餵魚。
    illustration: tropical-fish
  - text: '{Have|a} {you|s} ever {ridden|v} a horse?'
    verb: ride
    zh: 你騎過馬嗎？
    illustration: horse

scenes:
  football:
    statement:
      text: '{Hop|s} {has|a} {played|v} football.'
      zh: Hop 已經踢過足球了。
    negative:
      text: '{Hop|s} {has not|a} {played|v} football.'
      zh: Hop 到現在還沒有踢過足球。
    question:
      text: '{Has|a} {Hop|s} {played|v} football?'
      zh: Hop 已經踢過足球了嗎？
  eating:
    statement:
      text: '{Hop|s} {has|a} {eaten|v} carrots.'
      zh: Hop 已經吃過紅蘿蔔了。
    negative:
      text: '{Hop|s} {has not|a} {eaten|v} carrots.'
      zh: Hop 到現在還沒有吃過紅蘿蔔。
    question:
      text: '{Has|a} {Hop|s} {eaten|v} carrots?'
      zh: Hop 已經吃過紅蘿蔔了嗎？
  painting:
    statement:
      text: '{Hop|s} {has|a} {painted|v} pictures.'
      zh: Hop 已經畫過圖畫了。
    negative:
      text: '{Hop|s} {has not|a} {painted|v} pictures.'
      zh: Hop 到現在還沒有畫過圖畫。
    question:
      text: '{Has|a} {Hop|s} {painted|v} pictures?'
      zh: Hop 已經畫過圖畫了嗎？
  riding:
    statement:
      text: '{Hop|s} {has|a} {ridden|v} a bike.'
      zh: Hop 已經騎過單車了。
    negative:
      text: '{Hop|s} {has not|a} {ridden|v} a bike.'
      zh: Hop 到現在還沒有騎過單車。
    question:
      text: '{Has|a} {Hop|s} {ridden|v} a bike?'
      zh: Hop 已經騎過單車了嗎？
