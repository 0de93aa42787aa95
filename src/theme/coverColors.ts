/** Start and end colors of generated covers, identical in both themes. */
export const coverGradients = [
  ['#3A6CA3', '#1F3A66'],
  ['#B04A36', '#752822'],
  ['#3D7D5B', '#204A37'],
  ['#7C55A8', '#482B69'],
  ['#AB6207', '#70380A'],
  ['#1F7C88', '#124955'],
  ['#A3467A', '#60254A'],
  ['#586A80', '#2C3747'],
  ['#B23A52', '#6B1D30'],
  ['#5558B0', '#2D2F6E'],
] as const;

export const coverOverlays = {
  motif: 'rgba(255, 255, 255, 0.12)',
  spine: 'rgba(0, 0, 0, 0.2)',
};
