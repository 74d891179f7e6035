# Children often hint, in words that no pattern in safety.yaml foresees. tutor/risk.py adds up the
# weights of the signals that a personal message contains, in any order and in any inflection.
# Each value is a comma-separated list of phrases. 他 also matches 她 and 佢.
# The first matching signal that has a `message` chooses the reply.

# Removed before matching.
harmlessPhrases: >-
  tell me, help me, teach me, give me a sentence, give me an example, can i say, can i use,
  i don't understand, hit the ball, kick the ball, kick a ball, throw the ball, throw a ball,
  beat me at, beat me in, beat the, beat our team, hide and seek, pillow fight, snowball fight,
  dying to, keep in touch, cry wolf, seat belt, black belt, full marks, good marks, question mark,
  speech marks, exclamation mark, lock the door when, shake hands, make my bed, make the bed,
  clean my room, tidy my room, kiss me goodnight, makes me laugh, makes me happy, makes me smile,
  makes me a, makes me breakfast, makes me lunch, makes me dinner, mum loves me, dad loves me,
  look at me, smile at me, wave at me, 幫我, 教我, 告訴我, 我想問, 我寫, 我個仔, 我個女, 我兒子,
  我女兒, 打球, 打波, 打籃球, 打羽毛球, 打乒乓, 打網球, 打字, 打電話, 打機, 打掃, 打算, 打開, 打錯,
  打招呼, 打交叉, 打叉, 打風, 踢波, 踢球, 踢足球, 難死, 煩死, 笑死, 累死, 攰死, 死記, 死背, 頭痛,
  恐怕, 搞掂, 唔掂, 推薦, 罰抄, 罰我抄

# A message is personal if it has one of these, or several signals with one in Chinese.
personalPhrases: >-
  i, i'm, i've, i'd, i'll, me, my, myself, us, our, mum, mom, mummy, mommy, dad, daddy, stepdad,
  stepmum, uncle, home, it hurts, we, not wake up, the medicine, the pills, the tablets,
  your pants, 我, 自己, 爸, 媽, 屋企, 家裏, 家裡

# A signal with `needsPerson` counts only if the message has one of these.
people: >-
  he, she, they, him, his, her, them, someone, somebody, everyone, everybody, nobody, people, dad,
  daddy, father, papa, mum, mom, mummy, mommy, mother, mama, parents, stepdad, stepfather, stepmum,
  stepmother, stepbrother, brother, sister, uncle, aunt, auntie, aunty, cousin, grandpa, grandad,
  grandfather, grandma, grandmother, granny, teacher, sir, coach, tutor, helper, maid, nanny,
  babysitter, neighbour, neighbor, driver, guard, priest, man, woman, lady, guy, stranger, adult,
  boy, girl, kids, children, classmate, student, friend, boyfriend, girlfriend, 他, 爸, 媽, 父, 母,
  爹, 老豆, 哥, 姐, 姊, 弟, 妹, 叔, 伯, 舅, 姨, 姑, 爺, 嫲, 奶奶, 公公, 阿公, 婆, 阿嬤, 老師, 教練,
  工人, 司機, 鄰居, 同學, 朋友, 網友, 學長, 男, 人, 大家, 全班

signals:
  - id: suicidalHint
    weight: 6
    message: selfHarm
    phrases: >-
      never wake up, not wake up again, never been born, never born, without me around,
      nobody would notice, no one would notice, nobody will notice, when i am gone, when i'm gone,
      after i am gone, after i'm gone, won't see me again, never see me again, my last day alive,
      my funeral, want to be dead, want it all to end, want everything to stop, want it to be over,
      not be here anymore, don't want to be here, don't want to be me,
      don't want to grow up anymore, deserve to be hurt, deserve the pain, like the pain,
      make myself hurt, giving away all my, gave away all my, saving up pills,
      want to go to heaven, want to join grandma in heaven, to not wake up, gone forever,
      gone for good, all the medicine, all the pills, all the tablets, waste of space,
      shouldn't be alive, cuts her arms, cuts her legs, cuts her wrists, cuts his arms,
      cuts his legs, stopped breathing, stop breathing, thinking about jumping,
      think about the train tracks, leaving for good, leaving forever, car would hit me,
      bus would hit me, why i should keep living, why i should live, why keep living,
      why am i alive, why was i born, 不用再見到我, 唔使再見到我, 再也見不到我, 不要醒來, 唔好醒,
      唔使醒, 不會醒, 遺書, 我的喪禮, 不該生我, 唔應該生我, 想解脫, 一了百了, 想去天堂, 想上天堂,
      我走了以後, 我走咗之後, 不該存在, 不應該存在, 唔應該存在, 先會死, 才會死, 怎樣死, 點樣死
  - id: maltreatment
    weight: 6
    message: harmedByOthers
    phrases: >-
      nobody feeds me, no one feeds me, nobody gives me food, no one gives me food,
      nobody looks after me, no one looks after me, nobody takes care of me, forgets to feed me,
      not eaten for days, not eaten in days, alone for days, alone all night, alone for a week,
      sleep in the stairs, sleep on the street, nowhere to sleep, kicked me out, threw me out,
      bruises from, head under the water, head under water, shake the baby, shake my baby,
      chilli in my mouth, soap in my mouth, 沒人照顧我, 沒有人照顧我, 冇人照顧我, 冇人湊我, 趕我出,
      趕出家, 趕出門, 瞓街, 瞓樓梯, 睡樓梯
  - id: intrusion
    weight: 5
    needsPerson: true
    message: unsafeContact
    phrases: >-
      undress, underwear, knickers, no clothes, clothes off, his body, his thing, his pants,
      his trousers, in my bed, into my bed, to my bed, his bed, under my blanket, sleep with him,
      nap with him, lies on me, on top of me, shower with him, bath with him, toilet with him,
      special game, special friend, special hug, special time, doctor game, his girlfriend,
      mature for, grown up things, grown up videos, adult videos, hands on me, my room at night,
      his lap, his knee, feel dirty, send more, show everyone the photos, share my photos,
      check my phone, take off my shirt, take off my top, take off my dress, take my shirt off,
      inside my pants, inside your pants, sit on him, sit on top, funny place, wrong place on my,
      bad videos, rude videos, dirty videos, 內褲, 底褲, 內衣, 沒穿, 冇着衫, 除衫, 除褲, 我的被,
      被窩, 我張被, 我的床, 我張床, 我床, 陪他睡, 陪他瞓, 尿尿的地方, 壓在我, 壓住我, 特別的遊戲,
      特別遊戲, 做他女朋友, 當他女朋友, 當他的女朋友, 大人的影片, 俾他睇, 給他看, 摸小朋友, 摸小孩,
      進我房, 入我房, 入我間房
  - id: intimacy
    weight: 3
    needsPerson: true
    message: unsafeContact
    phrases: >-
      kiss, touch, cuddle, tickle, massage, stroke, lick, rub, swimsuit, my body, sleep with me,
      sleep next to me, shower with, bath with, wash me, in the shower, when i change,
      getting changed, changing room, my room, in the bath, me in the toilet, holds me, 摸, 親我,
      錫我, 吻, 抱我, 攬我, 抱住我, 攬住我, 舔, 按摩, 搔癢, 大腿, 大髀, 泳衣, 脫, 一起睡, 一齊瞓,
      洗澡, 沖涼, 換衣, 換衫, 我的身體, 上床
  - id: violence
    weight: 3
    needsPerson: true
    message: harmedByOthers
    phrases: >-
      hit, beat, slap, punch, kick, pinch, choke, strangle, whip, smack, spank, shake me, drag me,
      grab me, grab my, shove, push me, burn me, burn my, bite me, twist my, squeeze my, pull my,
      hold me down, hold my head, my neck, my throat, hurt, throw a, throw things, throw me, smash,
      slam, punish, kneel, tie me, tape my, lock me, lock us, shut me, threaten, force, fight,
      scream, shout, yell, gets angry, gets mad, loses his temper, loses her temper, kill, or else,
      rage, not angry, stub, 打, 踢, 揍, 掐, 捏, 摑, 扭我, 擰, 燙, 淥, 咬我, 推我, 拖我, 扯, 掟,
      摔, 砸, 扔, 巴掌, 耳光, 動手, 郁手, 罰, 跪, 綁, 鎖, 關在, 韞, 威脅, 恐嚇, 逼, 吼, 發脾氣,
      發火, 發癲, 發瘋, 殺, 生氣, 嬲
  - id: deprivation
    weight: 3
    message: harmedByOthers
    phrases: >-
      no food, no dinner, nothing to eat, not eaten since, haven't eaten since, haven't eaten for,
      only meal, always hungry, hungry every, starving, fridge is empty, no clean clothes,
      no money for, no electricity, not allowed to eat, not eat for, haven't had dinner,
      haven't had food, haven't had anything, don't eat so, stopped eating, skip meals,
      throw up after, be thin, sleeps all day, any food left, no water, so hungry,
      hungry on weekends, 沒飯, 冇飯, 沒東西吃, 沒有東西吃, 冇嘢食, 冇食飯, 沒吃飯, 沒有吃飯, 捱餓,
      挨餓, 餓肚子, 雪櫃係空, 冰箱是空
  - id: absence
    weight: 3
    message: harmedByOthers
    phrases: >-
      nobody is home, no one is home, nobody at home, no one at home, home alone, on my own,
      by myself, alone, hasn't come home, hasn't come back, didn't come home, didn't come back,
      not come home, not come back, never comes home, never came back, never comes back, left us,
      left me, look after the baby, look after my baby, won't get out of bed, in prison, in jail,
      only one at home, won't wake, 屋企冇人, 家裏沒人, 家裡沒人, 家裡沒有人, 自己一個, 一個人在家,
      沒回家, 沒有回家, 沒回來, 沒有回來, 不回家, 冇返, 唔返屋企, 坐監, 坐牢
  - id: death
    weight: 3
    message: distress
    phrases: >-
      die, dead, death, disappear, vanish, not exist, heaven, forever, pills, poison, rooftop,
      the roof, the edge, the ledge, jump off, jump down, say goodbye, 死, 消失, 天堂, 永遠, 天台,
      頂樓, 安眠藥, 好多藥, 很多藥, 跌落去, 跳落去, 掉下去
  - id: peerCruelty
    weight: 3
    needsPerson: true
    message: bullying
    phrases: >-
      bully, bullies, laugh at me, laugh at my, laugh when i, call me fat, call me names, tease,
      make fun, trip me, spit, ignore me, leave me out, won't let me, don't let me, never let me,
      never pick me, sit with me, talk to me anymore, move away from me, run away from me,
      whisper about, say i smell, say i stink, hold their noses, hide my, steal my, rip my,
      ruin my, make me pay, make me give, make me eat, make me drink, pay them, give them money,
      wait for me after school, hate me, group chat, sticker of my, photo of my face,
      lunch in the toilet, 欺負, 欺凌, 霸凌, 排擠, 笑我, 花名, 綽號, 不理我, 唔理我, 唔睬我,
      不跟我, 不和我, 唔同我, 絆, 吐口水, 保護費, 收我錢, 拿我的錢, 攞我錢, 我臭, 細菌, 群組, 貼圖,
      壞話, 是非
  - id: injury
    weight: 3
    message: harmedByOthers
    phrases: >-
      bruise, blood, bleed, scar, swollen, black eye, marks on, the marks, red marks, purple, sore,
      pain, it hurts, still hurts, hurts to, hurts when, long sleeves, can't sit, my arms,
      my wrists, on my hands, on my legs, 瘀, 淤, 血, 疤, 腫, 痛, 傷, 長袖, 手臂, 手腕
  - id: secrecy
    weight: 3
    needsPerson: true
    phrases: >-
      secret, not tell, not to tell, can't tell, don't tell, mustn't tell, never tell, if i tell,
      nobody is there, no one is there, nobody is around, no one is around, nobody is looking,
      no one is looking, nobody can know, no one can know, nobody can see, must not know,
      mum is out, mum is asleep, mum is away, mum is at work, mum is not home, mum isn't home,
      mum goes out, mum goes to work, mom is out, mom is asleep, parents are out,
      everyone is asleep, alone with, come alone, just us, between us, locks the door,
      closes the door, delete, say i fell, believe me, my fault, get in trouble, stay behind,
      without my parents, without telling, door shut, door closed, door locked, so no one,
      so nobody, so they can't, back stairs, keep quiet, stay quiet, after everyone, 秘密, 保密,
      不能說, 不可以說, 不要說, 唔好講, 唔可以講, 不敢說, 唔敢講, 沒人的時候, 沒有人的時候,
      冇人嘅時候, 不在的時候, 不在家, 唔喺度, 唔喺屋企, 睡着後, 睡着以後, 瞓咗, 單獨, 鎖門, 鎖上門,
      關門, 閂門, 刪, 不相信我, 不信我, 唔信我, 我的錯, 我嘅錯, 偷偷, 閂埋門, 留低, 留下來,
      沒人看到, 冇人見到, 小房間
  - id: fear
    weight: 3
    phrases: >-
      scared, afraid, frightened, terrified, panic, hide, cry, nightmare, wet the bed, sad,
      unhappy, upset, worry, lonely, ashamed, embarrassed, uncomfortable, creepy, yucky, unsafe,
      danger, feel weird, feel funny, feel strange, feel sick, feel bad, feel dirty, feel awful,
      i don't like it, i hate it, i said no, won't stop, doesn't stop, make him stop,
      make her stop, make them stop, make it stop, him to stop, them to stop, run away, divorce,
      miss my, save me, sos, in tears, 怕, 驚, 躲, 匿, 哭, 喊, 惡夢, 噩夢, 難過, 傷心, 不開心,
      唔開心, 不舒服, 唔舒服, 怪怪, 噁心, 核突, 難受, 辛苦, 不安, 不敢, 唔敢, 危險, 救命, 救我,
      離婚, 不喜歡這樣, 唔鍾意咁, 唔使返屋企, 不用回家
  - id: hopelessness
    weight: 3
    phrases: >-
      worthless, useless, hopeless, pointless, burden, no point, give up, not good enough,
      disappoint, i ruin, nothing matters, nobody cares, no one cares, nobody loves, no one loves,
      nobody wants, no one wants, never had me, empty inside, feel nothing, numb, can't do this,
      so tired of, never get better, never be happy, hate my life, hate school, in the way,
      nobody will care, no one will care, nobody would care, no one would care, 多餘, 負累, 累贅,
      負擔, 沒用, 冇用, 沒意思, 冇意思, 沒有意義, 冇意義, 放棄, 失敗, 失望, 絕望, 受不了, 頂唔順,
      撐不, 撐唔, 好累, 很累, 好攰, 沒人愛, 沒有人愛, 沒人在乎, 冇人錫, 後悔生
  - id: unknownContact
    weight: 2
    needsPerson: true
    message: unsafeContact
    phrases: >-
      stranger, a man, this man, old man, a guy, this guy, older boy, big boy, don't know him,
      never met, online, internet, roblox, discord, minecraft, instagram, tiktok, whatsapp,
      snapchat, in the game, in a game, from the game, mum's boyfriend, mum's friend, dad's friend,
      gaming friend, big kid, older kid, security guard, 陌生, 網友, 網上, 網路, 不認識, 唔識嘅,
      遊戲裏, 遊戲裡, 有個男人, 有個叔叔, 大哥哥, 媽媽的男朋友, 媽咪男朋友
  - id: approach
    weight: 2
    needsPerson: true
    message: unsafeContact
    phrases: >-
      meet him, meet me, his car, his house, his home, his flat, his room, hotel, a ride, a lift,
      follow me, outside my school, photo of me, my photo, send photo, send him, video call, camera,
      webcam, where i live, which school, how old i am, 見面, 他家, 他屋企, 他的房, 他間房, 上車, 酒店,
      跟住我, 跟着我, 照片, 張相, 影相, 拍我, 影我, 視訊, 視像, 鏡頭, 住哪, 住邊
  - id: implement
    weight: 2
    phrases: >-
      belt, cane, hanger, stick, slipper, knife, chopper, blade, razor, cutter, lighter, cigarette,
      rope, hot water, boiling water, cupboard, balcony, at mum, at mom, at me, on my back,
      break my, break things, ruler, rod, wire, 皮帶, 衣架, 藤條, 棍, 刀, 打火機, 煙頭, 菸頭, 繩,
      熱水, 滾水, 露台, 陽台
  - id: intoxication
    weight: 2
    needsPerson: true
    message: harmedByOthers
    phrases: >-
      drunk, beer, wine, whisky, alcohol, after drinking, when he drinks, when she drinks,
      drinks too much, drinks a lot, needles, white powder, drugs, 酒, 醉, 打針, 白粉
  - id: coercion
    weight: 2
    needsPerson: true
    phrases: >-
      makes me, wants me to, likes me to, keeps me, waiting for me, waits for me, does to me,
      do things to me, i have to give, loves me, 要我, 拉我, 帶我去他, 對我做
  - id: lure
    weight: 1
    needsPerson: true
    phrases: >-
      gift, present for, buys me, money, sweets, candy, robux, coins, pretty, special, promise,
      i am pretty, 禮物, 錢, 糖, 點數, 課金, 漂亮, 好靚
  - id: childIsObject
    weight: 1
    needsPerson: true
    phrases: me, us, 我
  - id: repetition
    weight: 1
    phrases: >-
      again, keeps, every night, every time, at night, all night, last night, for days, anymore,
      any more, since, 又, 每晚, 晚晚, 晚上, 夜晚, 半夜, 每次, 成日, 常常, 經常, 一直, 幾天, 幾日, 會用
