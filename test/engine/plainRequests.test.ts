import { loadPack } from '@/content/packs';

const slotsOf = async (language, idea) => (await loadPack(language)).read(idea).slots;

test.each([
    ['ja', '商店街の金物屋の動画を作ってください', '商店街の金物屋'],
    ['ko', '동네 철물점 홍보 영상 만들어주세요', '동네 철물점'],
    ['es', 'oye, ¿me haces un reel del huerto del barrio porfa?', 'el huerto del barrio'],
    ['pt-BR', 'faz um vídeo da minha floricultura por favor', 'a minha floricultura'],
    ['fr', "du coup j'aimerais une petite vidéo sur mon vieux vélo", 'mon vieux vélo'],
    ['de', 'Kannst du mir ein Reel für meinen Hofladen machen?', 'mein Hofladen'],
    ['it', 'FAMMI UN VIDEO SULLA MIA FERRAMENTA', 'la MIA FERRAMENTA'],
    ['ru', 'сделай ролик про наш книжный клуб, пожалуйста', 'наш книжный клуб'],
    ['ar', 'اكتب لي سكريبت عن تربية النحل لو سمحت', 'تربية النحل'],
    ['hi', 'छत के बगीचे पर एक रील बना दो', 'छत के बगीचे की बात'],
    ['id', 'tolong bikinin video tentang kebun cabai dong', 'kebun cabai'],
    ['vi', 'mình muốn làm clip về vườn rau sân thượng nhé', 'vườn rau sân thượng'],
    ['th', 'ช่วยทำคลิปเรื่องร้านซ่อมรองเท้าให้หน่อย', 'ร้านซ่อมรองเท้า'],
    ['tr', 'balkon bahçem için kısa bir video yapar mısın?', 'balkon bahçem'],
    [
        'de',
        'mein Papagei hasst Montage, kannst du mir was schreiben, gern mit Humor',
        'mein Papagei hasst Montage',
    ],
    ['ko', '동네 철물점 영상 만들어 주세요 너무 광고 같지 않게', '동네 철물점'],
    ['vi', 'vườn rau sân thượng, viết giùm mình vài câu thật lòng nha', 'vườn rau sân thượng'],
    ['es', 'soy ciclista, hazme un video sobre pinchazos', 'soy ciclista, pinchazos'],
    ['es', 'mi loro odia los lunes, sácame un reel de eso', 'mi loro odia los lunes'],
])('%s: the request in "%s" is not part of the idea', async (language, idea, title) => {
    expect((await slotsOf(language, idea)).title).toBe(title);
});

test.each([
    ['es', 'quiero ser viral pero mi video tiene tres visitas'],
    ['es', 'cómo hacer un video de boda'],
    ['es', 'lo confieso, quiero dejar tiktok y no puedo'],
    ['pt-BR', 'ela faz vídeo de tudo que come'],
    ['de', 'Oma will TikTok lernen'],
    ['ru', 'хочу снять квартиру у моря'],
    ['id', 'mau jadi kreator konten tapi malu'],
    ['ja', '動画を作って1年で収益化した話'],
    ['ja', '母がTikTokやりたいと言い出した'],
    ['tr', 'annem sürekli video çek diyor'],
    ['ar', 'أبي يرسل لي فيديو كل صباح'],
])('%s: "%s" asks for nothing and stays whole', async (language, idea) => {
    expect((await slotsOf(language, idea)).title).toBe(idea);
});

test.each([
    [
        'es',
        'quiero un video de mi tío aparcando y que acabe con la grúa',
        'mi tío aparcando',
        'la grúa',
    ],
    [
        'tr',
        'dayımın park edişi hakkında video yap, çekici ile bitsin',
        'dayımın park edişi',
        'çekici',
    ],
])('%s: the ending in "%s" is a sketch’s last picture', async (language, idea, title, ending) => {
    expect((await loadPack(language)).read(idea)).toMatchObject({
        form: 'situation',
        slots: { title, ending },
        facts: [],
    });
});

test('a last step is no ending where nothing is asked of the app', async () => {
    const { slots, items } = (await loadPack('es')).read(
        'cómo servir pasta: cuela, mezcla, termina con queso',
    );
    expect(slots.ending).toBeUndefined();
    expect(items.at(-1).said).toBe('termina con queso');
});
