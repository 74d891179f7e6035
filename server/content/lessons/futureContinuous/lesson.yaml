explanation:
  en: "Imagine a photo of **tomorrow**. What are you **in the middle** of doing? The Future Continuous tells us, like this: at noon tomorrow, Hop **will be eating** his lunch."
  zh: "想像有一張**明天**的照片，照片裏的你正在做甚麼？將來進行式用來說**將來某個時候正在做**的事。明天中午，Hop 將會在吃午餐，就是 Hop **will be eating** his lunch。"
patterns:
  statement:
    parts: [subject, will, be, verb-ing]
    example: "{Mia|s} {will be|a} {playing|v}."
  negative:
    parts: [subject, will, not, be, verb-ing]
    example: "{Mia|s} {will not be|a} {playing|v}."
  question:
    parts: [will, subject, be, verb-ing]
    example: "{Will|a} {Mia|s} {be|a} {playing|v}?"
signalWords:
  - {en: this time tomorrow, zh: 明天這個時候}
  - {en: this time next week, zh: 下星期這個時候}
  - {en: at noon tomorrow, zh: 明天中午}
  - {en: all day tomorrow, zh: 明天一整天}
commonMistake:
  wrong: I will sleeping at ten tonight.
  right: I will be sleeping at ten tonight.
  reason:
    en: "Don't forget “be”. It goes between “will” and “sleeping”."
    zh: "別漏了 be，它要放在 will 和 sleeping 之間。"
examples:
  - text: "{I|s} {will be|a} {sleeping|v} at midnight tonight."
    verb: sleep
    zh: 今晚午夜，我將會在睡覺。
    illustration: sleeping-face
  - text: "This time tomorrow, {we|s} {will be|a} {flying|v} home."
    verb: fly
    zh: 明天這個時候，我們將會在乘飛機回家的途中。
    illustration: airplane
  - text: "{Mia|s} {will be|a} {dancing|v} at three tomorrow."
    verb: dance
    zh: 明天三時，Mia 將會在跳舞。
    illustration: ballet-shoes
  - text: "{Dad|s} {will be|a} {cooking|v} when you get home."
    verb: cook
    zh: 你回到家時，爸爸將會在煮飯。
    illustration: pot-of-food
  - text: "This time next week, {they|s} {will be|a} {camping|v}."
    verb: camp
    zh: 下星期這個時候，他們將會在露營。
    illustration: camping
  - text: "{Grandpa|s} {will be|a} {fishing|v} all day tomorrow."
    verb: fish
    zh: 明天一整天，爺爺都會在釣魚。
    illustration: fishing-pole
  - text: "Tonight at eight, {we|s} {will be|a} {carrying|v} lanterns."
    verb: carry
    zh: 今晚八時，我們將會提着燈籠。
    illustration: red-paper-lantern
  - text: "{Ben|s} {will not be|a} {studying|v} at noon tomorrow."
    verb: study
    zh: 明天中午，Ben 不會在溫習。
    illustration: books
  - text: "{Will|a} {you|s} {be|a} {using|v} the computer at five?"
    verb: use
    zh: 到了五時，你會在用電腦嗎？
    illustration: laptop
scenes:
  football:
    statement: {text: "{Hop|s} {will be|a} {playing|v} football.", zh: 到那時，Hop 將會在踢足球。}
    negative: {text: "{Hop|s} {will not be|a} {playing|v} football.", zh: 到那時，Hop 不會在踢足球。}
    question: {text: "{Will|a} {Hop|s} {be|a} {playing|v} football?", zh: 到那時，Hop 會在踢足球嗎？}
  eating:
    statement: {text: "{Hop|s} {will be|a} {eating|v} carrots.", zh: 到那時，Hop 將會在吃紅蘿蔔。}
    negative: {text: "{Hop|s} {will not be|a} {eating|v} carrots.", zh: 到那時，Hop 不會在吃紅蘿蔔。}
    question: {text: "{Will|a} {Hop|s} {be|a} {eating|v} carrots?", zh: 到那時，Hop 會在吃紅蘿蔔嗎？}
  painting:
    statement: {text: "{Hop|s} {will be|a} {painting|v} pictures.", zh: 到那時，Hop 將會在畫畫。}
    negative: {text: "{Hop|s} {will not be|a} {painting|v} pictures.", zh: 到那時，Hop 不會在畫畫。}
    question: {text: "{Will|a} {Hop|s} {be|a} {painting|v} pictures?", zh: 到那時，Hop 會在畫畫嗎？}
  riding:
    statement: {text: "{Hop|s} {will be|a} {riding|v} a bike.", zh: 到那時，Hop 將會在騎單車。}
    negative: {text: "{Hop|s} {will not be|a} {riding|v} a bike.", zh: 到那時，Hop 不會在騎單車。}
    question: {text: "{Will|a} {Hop|s} {be|a} {riding|v} a bike?", zh: 到那時，Hop 會在騎單車嗎？}
