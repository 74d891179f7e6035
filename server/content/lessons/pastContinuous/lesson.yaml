explanation:
  en: "Use the Past Continuous for something that was **in the middle** of happening at a time **before now**. At eight last night, Hop **was sleeping**. He fell asleep before eight, and woke up later."
  zh: "過去進行式用來說**過去某個時候正在做**的事。昨晚八時，Hop 正在睡覺，就是 Hop **was sleeping**。他八時前已經睡着，八時後才醒來。"
patterns:
  statement:
    parts: [subject, was/were, verb-ing]
    example: "{Mia|s} {was|a} {playing|v}."
  negative:
    parts: [subject, was/were, not, verb-ing]
    example: "{Mia|s} {was not|a} {playing|v}."
  question:
    parts: [was/were, subject, verb-ing]
    example: "{Was|a} {Mia|s} {playing|v}?"
signalWords:
  - {en: while, zh: 在……期間}
  - {en: when, zh: 當……的時候}
  - {en: at that moment, zh: 在那一刻}
  - {en: at eight last night, zh: 昨晚八時}
  - {en: this time yesterday, zh: 昨天這個時候}
commonMistake:
  wrong: They was playing when I came.
  right: They were playing when I came.
  reason:
    en: "Use “were” with you, we and they. Use “was” with I, he, she and it."
    zh: "you、we、they 配 were；I、he、she、it 配 was。"
examples:
  - text: "{I|s} {was|a} {sleeping|v} at ten last night."
    verb: sleep
    zh: 昨晚十時，我正在睡覺。
    illustration: sleeping-face
  - text: "{Mum|s} {was|a} {cooking|v} when I came home."
    verb: cook
    zh: 我回到家時，媽媽正在煮飯。
    illustration: cooking
  - text: "{We|s} {were|a} {playing|v} basketball this time yesterday."
    verb: play
    zh: 昨天這個時候，我們正在打籃球。
    illustration: basketball
  - text: "{Ben|s} {was|a} {having|v} a bath when you called."
    verb: have
    zh: 你打電話來時，Ben 正在洗澡。
    illustration: bathtub
  - text: "At that moment, {the stars|s} {were|a} {shining|v}."
    verb: shine
    zh: 那一刻，星星正在閃耀。
    illustration: glowing-star
  - text: "While {Amy|s} {was|a} {painting|v}, the bell rang."
    verb: paint
    zh: Amy 正在畫畫的時候，鈴聲響了。
    illustration: artist-palette
  - text: "{They|s} {were|a} {waiting|v} for a tram at noon."
    verb: wait
    zh: 那天中午，他們正在等電車。
    illustration: tram
  - text: "{Tom|s} {was not|a} {watching|v} television at that time."
    verb: watch
    zh: 那時候，Tom 不是在看電視。
    illustration: television
  - text: "{Were|a} {you|s} {singing|v} when I knocked?"
    verb: sing
    zh: 我敲門時，你正在唱歌嗎？
    illustration: microphone
scenes:
  football:
    statement: {text: "{Hop|s} {was|a} {playing|v} football.", zh: Hop 那時正在踢足球。}
    negative: {text: "{Hop|s} {was not|a} {playing|v} football.", zh: Hop 那時不是在踢足球。}
    question: {text: "{Was|a} {Hop|s} {playing|v} football?", zh: Hop 那時正在踢足球嗎？}
  eating:
    statement: {text: "{Hop|s} {was|a} {eating|v} carrots.", zh: Hop 那時正在吃紅蘿蔔。}
    negative: {text: "{Hop|s} {was not|a} {eating|v} carrots.", zh: Hop 那時不是在吃紅蘿蔔。}
    question: {text: "{Was|a} {Hop|s} {eating|v} carrots?", zh: Hop 那時正在吃紅蘿蔔嗎？}
  painting:
    statement: {text: "{Hop|s} {was|a} {painting|v} pictures.", zh: Hop 那時正在畫畫。}
    negative: {text: "{Hop|s} {was not|a} {painting|v} pictures.", zh: Hop 那時不是在畫畫。}
    question: {text: "{Was|a} {Hop|s} {painting|v} pictures?", zh: Hop 那時正在畫畫嗎？}
  riding:
    statement: {text: "{Hop|s} {was|a} {riding|v} a bike.", zh: Hop 那時正在騎單車。}
    negative: {text: "{Hop|s} {was not|a} {riding|v} a bike.", zh: Hop 那時不是在騎單車。}
    question: {text: "{Was|a} {Hop|s} {riding|v} a bike?", zh: Hop 那時正在騎單車嗎？}
