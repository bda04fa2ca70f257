import type { ModelDefinition } from './lexicon-types';

const WAVE = '(wave|way|quây|uây|wave 100|wave 110)';

// prettier-ignore
export const MODELS: ModelDefinition[] = [
    // Honda
    ['Vision', 'vi (sần|sừn|sion|zần|dần), vison, vission, vs'],
    ['Air Blade', 'ab, (air|ai|e|a) (blade|black|blate|bờ lết|lết), air bl, a b'],
    ['Wave Alpha', `${WAVE} (alpha|a|anpha|anfa|al), alpha, anpha, wa, wave (nhỏ|zx)`, 'Wave'],
    ['Wave', 'way, quây, uây, wave (thái|tàu)'],
    ['Wave RSX', `[${WAVE}] rsx`, 'Wave'],
    ['Wave S', 'ws, wave s110', 'Wave'],
    ['Wave RS', 'wave rsv, rs', 'Wave'],
    ['Lead', 'lít đờ, (lít|lét|lis) (110|125), lead ninja, led 125, scr'],
    ['SH', 'shi, sh (việt|ý|nhập|vn|i), ét hát'],
    ['SH Mode', 'sh (mod|mốt|mode), mode, shm'],
    ['Winner', 'winer, uyn nơ, win, winner (v1|r)'],
    ['Winner X', '(win|winer) x, winner (v2|v3|v4)', 'Winner'],
    ['Future', 'fu, (fu|future) (neo|led|x|1|2), phu tu re, phiu chờ, fiu'],
    ['Dream', 'super dream, drim, đờ rim, rim, (dream|drim|rim) (2|ii|thái|việt|lùn|chiến|tàu)'],
    ['Blade', 'wave blade'],
    ['PCX'], ['Vario', 'va ri ô'], ['Click', 'click thái'], ['Scoopy'], ['Beat'], ['Genio'], ['ADV'], ['Sonic'], ['MSX'],
    ['Cub', 'super cub, cúp (50|70|81|82), cub (81|82|86), little cub'], ['Win 100'], ['Spacy', 'spây xì'], ['Dylan'], ['PS'],
    ['Dio'], ['Giorno'], ['Zoomer'], ['Monkey'], ['Chaly', 'cha ly'], ['Rebel'], ['CBR', 'cbr 150r'], ['CB150R', 'cb 150'], ['Forza'], ['Stylo'],
    // Yamaha
    ['Exciter', 'ex, exiter, excite, ếch, ích xai tơ, ex (rc|gp), vva, y15zr'],
    ['Sirius', 'si, siri, sirus, si (rút|ri ớt|ri út), xi ri ớt, serius, xi rút'],
    ['Jupiter', 'ju, jup, (ju|jupiter) (mx|gravita|rc|v), ju pi tơ, gravita'],
    ['Jupiter Finn', 'finn', 'Jupiter'],
    ['Grande', 'nozza grande, gran đê, grand'],
    ['Janus', 'ja nớt, janut'],
    ['NVX', 'aerox'],
    ['Nouvo', '(nouvo|novo|nô vô|nu vô) [lx|sx|1|2|3|4|5|6]'],
    ['FreeGo', 'free go'], ['Latte'], ['Acruzo'], ['Luvias'], ['Nozza'], ['Mio', 'mio (classico|ultimo|amore)'], ['Taurus'], ['Cuxi'],
    ['Lexi'], ['NMAX', 'n max'], ['XMAX'], ['PG-1'], ['R15', 'yzf r15'], ['MT-15'], ['FZ', 'fz 150i'], ['TFX'], ['XSR', 'xs155r'],
    // Suzuki
    ['Raider', 'rai đơ, raide'], ['Satria', 'satria f'], ['Viva'], ['Axelo'], ['Smash', 'smash revo, revo'], ['Hayate'], ['Impulse'],
    ['Address'], ['GSX', 'gsx (r150|s150)'], ['GD110'], ['GZ150'], ['Burgman'], ['Xipo', 'su xì po, xì po, rgv'],
    // SYM
    ['Attila', '(attila|atila|attila) [elizabeth|victoria|venus], elizabeth, át ti la'],
    ['Elegant'], ['Angela'], ['Angel'], ['Galaxy'], ['Shark'], ['Star SR'], ['Magic'], ['Enjoy'], ['Husky'], ['Tuscany'], ['Priti'],
    // Piaggio
    ['Liberty', 'li bơ ty, lib'], ['Vespa', 'vét pa, vếch pa'],
    ['Vespa Sprint', 'sprint', 'Vespa'], ['Vespa Primavera', 'primavera, prima', 'Vespa'],
    ['Vespa LX', 'lxv, vespa lxv', 'Vespa'], ['Vespa GTS', 'gts', 'Vespa'],
    ['Medley'], ['Zip'], ['Fly'],
    // Kymco and VinFast
    ['Like', 'kymco like'], ['Candy', 'candy hermosa, hermosa'], ['Many'], ['Jockey'], ['Visar'],
    ['Klara'], ['Feliz'], ['Evo', 'evo 200'], ['Vento'], ['Theon'], ['Ludo'], ['Impes']
];

export const MAKERS: ModelDefinition[] = [
    ['Honda', 'hon đa, hông đa, hvn'],
    ['Yamaha', 'yam, ya ma ha, ymh'],
    ['Suzuki', 'su zu ki'],
    ['SYM'],
    ['Piaggio', 'piagio'],
    ['Kymco'],
    ['VinFast']
];

/** Known even when a catalog has them only in its names, so that their misspellings are corrected. */
// prettier-ignore
export const PART_BRANDS = [
    'Castrol', 'Motul', 'Shell', 'Liqui Moly', 'Repsol', 'Yamalube', 'Total', 'Mobil', 'Caltex', 'Fuchs', 'Michelin', 'IRC',
    'Casumina', 'Maxxis', 'Dunlop', 'Pirelli', 'Kenda', 'Chengshin', 'Veloce', 'Aspira', 'NGK', 'Denso', 'Bosch', 'Yuasa',
    'Globe', 'Nissin', 'Brembo', 'Elig', 'Bando', 'Mitsuboshi', 'DID', 'Recto', 'YSS', 'Ohlins', 'Showa', 'Koyo', 'SKF',
    'Keihin', 'Mikuni', 'Philips', 'Osram', 'Stanley', 'Givi', 'Racing Boy'
];
