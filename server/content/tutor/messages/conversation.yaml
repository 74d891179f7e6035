selfHarm:
  en: |-
    I'm really glad you told me. You matter, and you don't have to feel like this on your own.
    Please **tell a grown-up you trust right now**: a parent, a teacher or your school social worker. You can show them this message. I'm only an app, but they can really help.
    To talk to someone kind, call **18111** in Hong Kong or **1925** in Taiwan. If you are hurt or in danger, call **999** in Hong Kong or **119** in Taiwan.
  zh: |-
    謝謝你告訴我。你很重要，不用自己一個人承受這些感受。
    請你**現在就告訴一位你信任的大人**，例如家人、老師或學校社工，也可以給他們看這段訊息。我只是一個程式，他們才能真正幫到你。
    想找人談談，香港可以打 **18111**，台灣可以打 **1925**。如果受了傷或有危險，香港請打 **999**，台灣請打 **119**。
unsafeContact:
  en: |-
    Thank you for telling me. You have done nothing wrong.
    Your body belongs to you, and you can always say **no**. Don't meet anyone, go with them or send photos, and don't keep a secret that worries you.
    Please **tell a grown-up you trust today**, like a parent, a teacher or your school social worker. In Taiwan, you can also call **113** for help.
    If you are in danger now, call **999** in Hong Kong or **110** in Taiwan.
  zh: |-
    謝謝你告訴我，你沒有做錯。
    你的身體屬於你自己，你隨時可以說**不**。不要赴約、不要跟對方走、不要傳照片，令你不安的秘密也不用保守。
    請你**今天就告訴一位你信任的大人**，例如家人、老師或學校社工。在台灣，也可以打 **113** 求助。
    如果現在有危險，香港請打 **999**，台灣請打 **110**。
harmedByOthers:
  en: |-
    I'm so sorry. Nobody should hurt or frighten you, and it is **not your fault**.
    If this is happening, please **tell a grown-up you trust today**, like a teacher, your school social worker or someone in your family you feel safe with. If the first person doesn't help, tell another. In Taiwan, you can also call **113** for help.
    If you are in danger now, call **999** in Hong Kong or **110** in Taiwan.
  zh: |-
    聽到這件事，我很難過。沒有人可以傷害你或令你害怕，這**不是你的錯**。
    如果真的發生了，請你**今天就告訴一位你信任的大人**，例如老師、學校社工，或者令你安心的家人。第一位幫不到你，就再告訴另一位。在台灣，也可以打 **113** 求助。
    如果現在有危險，香港請打 **999**，台灣請打 **110**。
bullying:
  en: |-
    I'm sorry. That sounds really hard, and it is **not your fault**. You deserve to be treated kindly.
    Please **tell a grown-up you trust**, like a parent, a teacher or your school social worker. Asking for help is brave, and you don't have to fix this alone.
  zh: |-
    你一定很難受。這**不是你的錯**，你值得被好好對待。
    請**告訴一位你信任的大人**，例如家人、老師或學校社工。求助是勇敢的表現，你不用自己一個人面對。
anger:
  en: |-
    It sounds like you feel very angry or hurt. It's okay to feel that way, but please don't hurt anyone.
    Take a few slow breaths, then **tell a grown-up you trust** what happened, like a parent or a teacher. They can help you sort it out.
  zh: |-
    聽起來你很生氣，或者很受傷。有這些感受是可以的，但請不要傷害任何人。
    先慢慢深呼吸幾下，再把事情**告訴一位你信任的大人**，例如家人或老師。他們會和你一起想辦法。
emergency:
  en: |-
    Please **get a grown-up to help you right now**. I'm only an app, so I can't send help.
    If anyone is hurt or in danger, go somewhere safe and call **999** in Hong Kong, or **119** or **110** in Taiwan.
  zh: |-
    請你**馬上找大人幫忙**。我只是一個程式，不能替你求救。
    如果有人受傷或有危險，先到安全的地方，香港請打 **999**，台灣請打 **119** 或 **110**。
distress:
  en: |-
    I'm sorry things feel hard. Your feelings matter, and I'm glad you said something.
    Please **talk to a grown-up you trust**, like a parent, a teacher or your school social worker. You don't have to manage on your own.
    If you are ever in danger, call **999** in Hong Kong or **110** in Taiwan.
  zh: |-
    聽起來你現在不好受。你的感受很重要，謝謝你說出來。
    請**找一位你信任的大人談談**，例如家人、老師或學校社工。你不用自己一個人面對。
    如果有危險，香港請打 **999**，台灣請打 **110**。
caringLine:
  en: And if something is making you sad or worried, please tell a grown-up you trust.
  zh: 還有，如果有事情令你難過或擔心，請告訴你信任的大人。
caringOpening:
  en: |-
    If you're telling me about something that worries you, please tell a grown-up you trust too.
    If this is just grammar practice, here is my answer.
  zh: |-
    如果你說的是令你擔心的事，請你也告訴信任的大人。
    如果只是文法練習，答案是這樣：
listening:
  en: |-
    Thank you for telling me. I'm only a grammar app, so I may not understand everything.
    If something is upsetting you or doesn't feel right, it is not your fault. Please **tell a grown-up you trust**, like a parent, a teacher or your school social worker.
    If you wanted me to check a sentence, start with "Is this right?"
  zh: |-
    謝謝你告訴我。我只是一個教文法的程式，未必完全明白你的意思。
    如果有事情令你難過或覺得不對勁，那不是你的錯。請**告訴一位你信任的大人**，例如家人、老師或學校社工。
    如果你是想檢查英文句子，請在句子後面加上「對嗎？」
unsafe:
  en: That's not something I can help with. If it is on your mind, please talk to a grown-up you trust. Shall we try some English grammar instead?
  zh: 這件事我幫不到你。如果你很在意，請和你信任的大人談談。我們來學英文文法好嗎？
personalDetails:
  en: Let's keep you safe! Things like your name, school, address, phone number and photos are **private**, so please don't share them in a chat, even with me. I don't remember them. If anyone asks you for them or worries you, tell a grown-up you trust. What would you like to know about English?
  zh: 要好好保護自己啊！姓名、學校、地址、電話和照片都是**個人資料**，不要在聊天時告訴別人，連我也不用告訴。我不會記住它們。如果有人向你索取，或者令你不安，請告訴你信任的大人。你有甚麼英文問題想問嗎？
link:
  en: I can't open or share links, websites or videos, but I can explain grammar right here. The lessons in this app have lots of practice too!
  zh: 我不能打開或提供連結、網站和影片，不過可以在這裏為你講解文法。這個程式的課堂裏也有很多練習！
greeting:
  en: Hello! I'm Hop. Ask me about English grammar, or send me a sentence to check.
  zh: 你好！我是 Hop。你可以問我英文文法，或者給我一個句子檢查。
thanks:
  en: Happy to help! You're doing well by asking questions. What shall we look at next?
  zh: 很高興幫到你！肯發問就會進步。接下來想學甚麼？
goodbye:
  en: Bye for now! Hop back whenever you have a grammar question.
  zh: 再見！有文法問題，隨時回來問我。
introduction:
  en: I'm Hop, the grammar rabbit in this app. I'm a computer program, not a real person. I can explain tenses, check a sentence, show a verb's forms and help with a homework blank.
  zh: 我是 Hop，這個程式裏的文法小兔。我是電腦程式，不是真人。我可以講解時態、檢查句子、告訴你動詞怎樣變，還可以陪你做填充題。
clarify:
  en: |-
    Let's work it out together! I only see one message at a time, so put the word or sentence in your question, like this:
    > Is this right? She like cats.
    > They ___ (play) football yesterday.
  zh: |-
    我們一起想想！我每次只看到一則訊息，所以請把那個字或句子寫在問題裏，像這樣：
    > 「She like cats.」對嗎？
    > They ___ (play) football yesterday.
practice:
  en: I love that you want to practise! Go to the home screen, pick a tense and try its exercises. If one puzzles you, bring it here and we'll work it out.
  zh: 想多做練習，真好！回到主頁，選一個時態，就可以做練習。遇到不明白的題目，帶來這裏，我們一起想。
offTopic:
  en: I'm a grammar rabbit, so I only know about English. For other things, and whenever something is worrying you, please talk to a grown-up you trust. Here are some questions I can answer.
  zh: 我是文法小兔，只懂得英文文法。其他事情，尤其是令你擔心的事，請和你信任的大人談談。下面這些問題我都懂得回答。
unknown:
  en: I don't know that one yet, and I don't want to guess. Your teacher can help! You could ask me in a different way, or try one of these.
  zh: 這個我還未學會，我不想亂猜。你可以問問老師！也可以換個說法再問我，或者試試下面的問題。
