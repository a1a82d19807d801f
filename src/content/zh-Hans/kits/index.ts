import type { Kit } from '@/engine/pack';

import bakery from './bakery.json';
import baking from './baking.json';
import ballGames from './ball-games.json';
import bar from './bar.json';
import breakfast from './breakfast.json';
import coffee from './coffee.json';
import cooking from './cooking.json';
import cycling from './cycling.json';
import dance from './dance.json';
import general from './general.json';
import groceries from './groceries.json';
import gym from './gym.json';
import hotpot from './hotpot.json';
import lightMeals from './light-meals.json';
import milkTea from './milk-tea.json';
import nightMarket from './night-market.json';
import noodles from './noodles.json';
import produce from './produce.json';
import restaurant from './restaurant.json';
import running from './running.json';
import snacks from './snacks.json';
import tea from './tea.json';
import yoga from './yoga.json';

export const kits: Kit[] = [
    bakery,
    baking,
    ballGames,
    bar,
    breakfast,
    coffee,
    cooking,
    cycling,
    dance,
    general,
    groceries,
    gym,
    hotpot,
    lightMeals,
    milkTea,
    nightMarket,
    noodles,
    produce,
    restaurant,
    running,
    snacks,
    tea,
    yoga,
];
