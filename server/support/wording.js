const figures = new Intl.NumberFormat('en', { maximumFractionDigits: 6 });

export const figure = (number) => figures.format(number);

export const counted = (count, noun) => `${figure(count)} ${noun}${count === 1 ? '' : 's'}`;
